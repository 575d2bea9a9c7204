package api

import (
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"lammah/internal/api/contract"
	"lammah/internal/metrics"
)

// RequestObserver logs and measures each request.
type RequestObserver struct {
	Logger  *slog.Logger
	Metrics *metrics.Metrics
}

// observeRequest records the route pattern, never the path, query or body.
func (o RequestObserver) observeRequest(c *gin.Context) {
	startedAt := time.Now()
	requestID := uuid.NewString()
	c.Header("X-Request-Id", requestID)
	c.Next()

	level := slog.LevelInfo
	attributes := []any{
		"request_id", requestID,
		"method", c.Request.Method,
		"route", c.FullPath(),
		"status", c.Writer.Status(),
		"duration_ms", time.Since(startedAt).Milliseconds(),
	}
	if errorCode := c.GetString(errorCodeKey); errorCode != "" {
		attributes = append(attributes, "error_code", errorCode)
	}
	if lastError := c.Errors.Last(); lastError != nil && c.Request.Context().Err() == nil {
		level, attributes = slog.LevelError, append(attributes, "error", lastError.Err)
	}
	o.Logger.Log(c.Request.Context(), level, "request", attributes...)
	if c.FullPath() != "" && !c.IsWebsocket() {
		o.Metrics.ObserveRequest(c.Request.Method+" "+c.FullPath(), c.Writer.Status(), time.Since(startedAt))
	}
}

// setSecurityHeaders also keeps responses out of the phone's unencrypted HTTP cache.
func setSecurityHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
	c.Header("Referrer-Policy", "no-referrer")
}

// copyContext hands handlers a copy, because Gin reuses the original after the response while
// goroutines of database/sql and net/http can still read it.
func copyContext(next contract.StrictHandlerFunc, _ string) contract.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) { return next(c.Copy(), request) }
}
