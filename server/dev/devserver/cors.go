package devserver

import "net/http"

// allowPreviewOrigin lets the browser preview call the server, and refuses other sites' pages,
// which could otherwise post to the control routes.
func allowPreviewOrigin(previewOrigin string, next http.Handler) http.Handler {
	protected := http.NewCrossOriginProtection().Handler(next)
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if request.Header.Get("Origin") != previewOrigin {
			protected.ServeHTTP(writer, request)
			return
		}
		writer.Header().Set("Access-Control-Allow-Origin", previewOrigin)
		writer.Header().Set("Access-Control-Allow-Headers", "Authorization, Content-Type")
		writer.Header().Set("Access-Control-Allow-Methods", "GET, POST, PUT, PATCH, DELETE")
		writer.Header().Set("Access-Control-Max-Age", "600")
		if request.Method != http.MethodOptions {
			request.Header.Del("Origin") // The WebSocket upgrade accepts only its own origin or none.
			next.ServeHTTP(writer, request)
		}
	})
}
