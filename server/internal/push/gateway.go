// Package push posts notifications to the operator's HTTP gateway, which forwards them to APNs and FCM.
package push

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"time"

	"lammah/internal/config"
)

const requestTimeout = 10 * time.Second

// Device is one recipient of a Notification.
type Device struct {
	Platform string `json:"platform"`
	Token    string `json:"token"`
}

// Notification is the gateway's request body, described in docs/configuration.md.
type Notification struct {
	IdempotencyKey string   `json:"idempotencyKey"`
	Devices        []Device `json:"devices"`
	Title          string   `json:"title"`
	Body           string   `json:"body"`
	Data           Data     `json:"data"`
}

// Data nests the app's values under "body", the only key that expo-notifications reads on iOS.
type Data struct {
	Body map[string]string `json:"body"`
}

// Gateway is the HTTP client of the push gateway.
type Gateway struct {
	config config.PushGateway
	client *http.Client
}

// NewGateway builds a Gateway without connecting.
func NewGateway(config config.PushGateway) *Gateway {
	return &Gateway{config: config, client: &http.Client{Timeout: requestTimeout}}
}

// SendNotification fails unless the gateway answers with a 2xx status.
func (g *Gateway) SendNotification(ctx context.Context, notification Notification) error {
	body, err := json.Marshal(notification)
	if err != nil {
		return fmt.Errorf("encode notification: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, g.config.URL, bytes.NewReader(body))
	if err != nil {
		return fmt.Errorf("build push request: %w", err)
	}
	request.Header.Set("Content-Type", "application/json")
	if g.config.Token != "" {
		request.Header.Set("Authorization", "Bearer "+g.config.Token)
	}
	response, err := g.client.Do(request)
	if err != nil {
		return fmt.Errorf("post notification: %w", err)
	}
	defer response.Body.Close()
	if response.StatusCode >= http.StatusMultipleChoices {
		return fmt.Errorf("post notification: status %d", response.StatusCode)
	}
	return nil
}
