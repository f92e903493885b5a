// Package page serves what browsers and operating systems request: the page
// behind a share link, the legal pages and the app-link association files.
package page

import (
	"bytes"
	"embed"
	"errors"
	"fmt"
	"html/template"
	"log/slog"
	"net/http"
	"net/mail"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"wetside/server/internal/apierror"
	"wetside/server/internal/combination"
	"wetside/server/internal/config"
)

const contentSecurityPolicy = "default-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'"

//go:embed templates static
var files embed.FS

var (
	recipeTemplate      = parseTemplate("recipe")
	notFoundTemplate    = parseTemplate("not-found")
	unavailableTemplate = parseTemplate("unavailable")
)

// legalView is the data of the privacy, terms and account-deletion pages.
type legalView struct{ ContactEmail string }

// RegisterRoutes adds the pages to routes.
func RegisterRoutes(routes gin.IRouter, db *gorm.DB, settings config.Config) error {
	sender, err := mail.ParseAddress(settings.MailFrom)
	if err != nil {
		return fmt.Errorf("parse MAIL_FROM: %w", err)
	}
	for _, name := range []string{"privacy", "terms", "delete-account"} {
		page := parseTemplate(name)
		routes.GET("/"+name, func(c *gin.Context) { renderPage(c, http.StatusOK, page, legalView{sender.Address}) })
	}
	routes.GET("/c/:id", func(c *gin.Context) { serveRecipe(c, db, settings.PublicURL) })
	routes.GET("/static/:name", serveStaticFile)
	registerAppLinks(routes, settings.AppLinks)
	return nil
}

func parseTemplate(name string) *template.Template {
	return template.Must(template.ParseFS(files, "templates/layout.html", "templates/"+name+".html"))
}

func renderPage(c *gin.Context, status int, page *template.Template, view any) {
	// A buffer keeps a failed template from sending half a page.
	var body bytes.Buffer
	if err := page.Execute(&body, view); err != nil {
		apierror.Write(c, err)
		return
	}
	c.Header("Content-Security-Policy", contentSecurityPolicy)
	c.Data(status, "text/html; charset=utf-8", body.Bytes())
}

func serveRecipe(c *gin.Context, db *gorm.DB, publicURL string) {
	id, err := uuid.Parse(c.Param("id"))
	if err != nil {
		renderPage(c, http.StatusNotFound, notFoundTemplate, nil)
		return
	}
	switch found, err := loadRecipe(c.Request.Context(), db, id); {
	case errors.Is(err, combination.ErrNotFound):
		renderPage(c, http.StatusNotFound, notFoundTemplate, nil)
	case err != nil:
		slog.Error("recipe page failed", "error", err)
		renderPage(c, http.StatusServiceUnavailable, unavailableTemplate, nil)
	default:
		renderPage(c, http.StatusOK, recipeTemplate, found.buildView(publicURL))
	}
}

func serveStaticFile(c *gin.Context) {
	c.Header("Cache-Control", "public, max-age=3600")
	http.ServeFileFS(c.Writer, c.Request, files, "static/"+c.Param("name"))
}
