package page

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"wetside/server/internal/config"
)

// applicationID is both the Android package name and the iOS bundle id.
const applicationID = "app.wetside"

// registerAppLinks serves the files with which Android and iOS verify that the
// app may open this host's share links. An unconfigured platform gets a 404.
func registerAppLinks(routes gin.IRouter, settings config.AppLinks) {
	serveJSON := func(path string, body any) {
		routes.GET(path, func(c *gin.Context) { c.JSON(http.StatusOK, body) })
	}
	if len(settings.AndroidCertificates) > 0 {
		serveJSON("/.well-known/assetlinks.json", []gin.H{{
			"relation": []string{"delegate_permission/common.handle_all_urls"},
			"target": gin.H{
				"namespace":                "android_app",
				"package_name":             applicationID,
				"sha256_cert_fingerprints": settings.AndroidCertificates,
			},
		}})
	}
	if settings.AppleTeamID != "" {
		serveJSON("/.well-known/apple-app-site-association", gin.H{
			"applinks": gin.H{"details": []gin.H{{
				"appIDs":     []string{settings.AppleTeamID + "." + applicationID},
				"components": []gin.H{{"/": "/c/*"}},
			}}},
		})
	}
}
