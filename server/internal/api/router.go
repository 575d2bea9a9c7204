// Package api serves openapi.yaml over HTTP. Handlers convert types and call the service.
package api

import (
	"context"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"lammah/internal/api/contract"
	"lammah/internal/config"
	"lammah/internal/model"
	"lammah/internal/realtime"
	"lammah/internal/service"
	"lammah/internal/web"
)

const (
	basePath         = "/api/v1"
	readinessTimeout = 2 * time.Second
)

// Handler implements contract.StrictServerInterface, with one file for each resource.
type Handler struct {
	service *service.Service
	hub     *realtime.Hub
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter builds every production route.
func NewRouter(config config.Config, service *service.Service, hub *realtime.Hub, observer RequestObserver) (*gin.Engine, error) {
	handler := Handler{service: service, hub: hub}
	router := gin.New()
	router.ContextWithFallback = true
	if err := router.SetTrustedProxies(config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	specification, err := contract.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI specification: %w", err)
	}

	router.Use(observer.observeRequest, gin.CustomRecoveryWithWriter(nil, handlePanic), setSecurityHeaders)
	router.NoRoute(writeNotFound)
	router.GET("/static/:fileName", web.ServeStaticFile)
	handler.addLandingPages(router, config)
	router.GET("/health", func(c *gin.Context) { c.JSON(http.StatusOK, gin.H{"status": "ok"}) })
	router.GET("/ready", handler.checkReadiness)
	router.GET("/passkey/:ceremonyID", handler.renderPasskeyPage)
	router.GET(basePath+"/events", handler.streamEvents)

	operations := router.Group(basePath, handler.newOperationGuard(specification), newRequestValidator(specification))
	contract.RegisterHandlersWithOptions(operations,
		contract.NewStrictHandlerWithOptions(handler, []contract.StrictMiddlewareFunc{copyContext}, contract.StrictGinServerOptions{
			RequestErrorHandlerFunc:  func(c *gin.Context, err error) { writeValidationError(c, err.Error()) },
			HandlerErrorFunc:         writeError,
			ResponseErrorHandlerFunc: writeError,
		}),
		contract.GinServerOptions{ErrorHandler: func(c *gin.Context, err error, _ int) { writeValidationError(c, err.Error()) }},
	)
	return router, nil
}

func writeNotFound(c *gin.Context) {
	if strings.HasPrefix(c.Request.URL.Path, basePath) {
		writeError(c, model.ErrNotFound)
	} else {
		web.RenderPage(c, http.StatusNotFound, "not_found.html", nil)
	}
}

func (h Handler) checkReadiness(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), readinessTimeout)
	defer cancel()
	if err := h.service.CheckReadiness(ctx); err != nil {
		_ = c.Error(err)
		c.JSON(http.StatusServiceUnavailable, gin.H{"status": "unavailable"})
		return
	}
	c.JSON(http.StatusOK, gin.H{"status": "ok"})
}
