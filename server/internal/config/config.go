// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"net/url"
	"slices"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

// Config holds every setting. docs/configuration.md describes them.
type Config struct {
	HTTPAddress      string        `env:"HTTP_ADDRESS" envDefault:":8080"`
	MetricsAddress   string        `env:"METRICS_ADDRESS"`
	PublicBaseURL    string        `env:"PUBLIC_BASE_URL,notEmpty"`
	AppStoreURL      string        `env:"APP_STORE_URL"`
	PlayStoreURL     string        `env:"PLAY_STORE_URL"`
	TrustedProxies   []string      `env:"TRUSTED_PROXIES"`
	DatabaseURL      string        `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize int           `env:"DATABASE_POOL_SIZE" envDefault:"20"`
	RedisURL         string        `env:"REDIS_URL,notEmpty"`
	RedisNamespace   string        `env:"REDIS_NAMESPACE" envDefault:"lammah"`
	SweepInterval    time.Duration `env:"SWEEP_INTERVAL" envDefault:"5s"`
	Secrets          Secrets
	LLM              LLM         `envPrefix:"LLM_"`
	SMTP             SMTP        `envPrefix:"SMTP_"`
	PushGateway      PushGateway `envPrefix:"PUSH_GATEWAY_"`

	PasskeyRedirectURIs []string `env:"PASSKEY_REDIRECT_URIS" envDefault:"lammah://passkey"`
}

// LLM configures the OpenAI-compatible endpoint.
type LLM struct {
	BaseURL        string   `env:"BASE_URL,notEmpty"`
	Model          string   `env:"MODEL,notEmpty"`
	APIKey         string   `env:"API_KEY"`
	Concurrency    int      `env:"CONCURRENCY" envDefault:"16"`
	MaxTokens      int      `env:"MAX_TOKENS" envDefault:"4096"`
	MaxTokensField string   `env:"MAX_TOKENS_FIELD" envDefault:"max_completion_tokens"`
	Temperature    *float64 `env:"TEMPERATURE"`
	SendStoreFalse bool     `env:"SEND_STORE_FALSE"`
}

// SMTP configures the mail server that delivers sign-in codes.
type SMTP struct {
	Host     string `env:"HOST,notEmpty"`
	Port     int    `env:"PORT" envDefault:"587"`
	Security string `env:"SECURITY" envDefault:"starttls"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM,notEmpty"`
}

// PushGateway configures the optional endpoint that delivers push notifications.
type PushGateway struct {
	URL   string `env:"URL"`
	Token string `env:"TOKEN"`
}

// Load parses and validates variables. The error names each invalid variable and holds no secret.
func Load(variables map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: variables})
	if err == nil {
		err = config.validate()
	}
	if err != nil {
		return Config{}, fmt.Errorf("load configuration: %w", err)
	}
	config.PublicBaseURL = strings.TrimRight(config.PublicBaseURL, "/")
	trimItems(config.TrustedProxies)
	trimItems(config.PasskeyRedirectURIs)
	return config, nil
}

// trimItems removes the spaces around the commas of a list.
func trimItems(items []string) {
	for index, item := range items {
		items[index] = strings.TrimSpace(item)
	}
}

func (c Config) validate() error {
	return errors.Join(
		c.Secrets.validate(),
		c.LLM.validate(),
		validateOrigin("PUBLIC_BASE_URL", c.PublicBaseURL),
		validateHTTPURL("APP_STORE_URL", c.AppStoreURL),
		validateHTTPURL("PLAY_STORE_URL", c.PlayStoreURL),
		validateHTTPURL("PUSH_GATEWAY_URL", c.PushGateway.URL),
		validatePositive("DATABASE_POOL_SIZE", c.DatabasePoolSize),
		validatePositive("SWEEP_INTERVAL", c.SweepInterval),
		validateChoice("SMTP_SECURITY", c.SMTP.Security, "starttls", "tls", "none"),
	)
}

// LoadLLM parses and validates only the LLM_ variables.
func LoadLLM(variables map[string]string) (LLM, error) {
	config, err := env.ParseAsWithOptions[LLM](env.Options{Environment: variables, Prefix: "LLM_"})
	if err != nil {
		return config, err
	}
	return config, config.validate()
}

func (l LLM) validate() error {
	return errors.Join(
		validateHTTPURL("LLM_BASE_URL", l.BaseURL),
		validatePositive("LLM_CONCURRENCY", l.Concurrency),
		validatePositive("LLM_MAX_TOKENS", l.MaxTokens),
		validateChoice("LLM_MAX_TOKENS_FIELD", l.MaxTokensField, "max_completion_tokens", "max_tokens"),
	)
}

func validateHTTPURL(name, value string) error {
	if value == "" {
		return nil
	}
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return fmt.Errorf("%s is not an absolute http or https URL", name)
	}
	return nil
}

// validateOrigin rejects a path or a query, since the pages load their files from the root.
func validateOrigin(name, value string) error {
	parsed, err := url.Parse(value)
	if err != nil || strings.TrimRight(value, "/") != parsed.Scheme+"://"+parsed.Host {
		return fmt.Errorf("%s is not an origin of the form https://host", name)
	}
	return validateHTTPURL(name, value)
}

func validatePositive[Number int | time.Duration](name string, value Number) error {
	if value <= 0 {
		return fmt.Errorf("%s is %v, expected a positive value", name, value)
	}
	return nil
}

func validateChoice(name, value string, choices ...string) error {
	if !slices.Contains(choices, value) {
		return fmt.Errorf("%s is %q, expected one of %v", name, value, choices)
	}
	return nil
}
