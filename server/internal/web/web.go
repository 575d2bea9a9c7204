// Package web renders the server's Arabic pages. Each file in pages/ fills the blocks of layout.html.
package web

import (
	"embed"
	"html/template"
	"io/fs"
	"net/http"
	"path"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"
)

// A page loads only this server's own files, and no inline script or style.
const contentSecurityPolicy = "default-src 'self'; base-uri 'none'; frame-ancestors 'none'"

var (
	//go:embed layout.html landing.html pages static
	files           embed.FS
	templatesByName = parsePages()
)

func parsePages() map[string]*template.Template {
	pagePaths, _ := fs.Glob(files, "pages/*.html") // Glob fails only on a malformed pattern.
	templates := map[string]*template.Template{}
	for _, pagePath := range pagePaths {
		templates[path.Base(pagePath)] = template.Must(template.ParseFS(files, "layout.html", "landing.html", pagePath))
	}
	return templates
}

// RenderPage writes pages/<fileName> with data, which html/template escapes.
func RenderPage(c *gin.Context, status int, fileName string, data any) {
	c.Header("Content-Security-Policy", contentSecurityPolicy)
	c.Render(status, render.HTML{Template: templatesByName[fileName], Name: "layout.html", Data: data})
}

// ServeStaticFile handles /static/:fileName.
func ServeStaticFile(c *gin.Context) {
	c.Header("Cache-Control", "public, max-age=3600")
	http.ServeFileFS(c.Writer, c.Request, files, "static/"+c.Param("fileName"))
}
