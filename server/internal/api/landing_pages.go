package api

import (
	"errors"
	"net/http"
	"regexp"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"lammah/internal/config"
	"lammah/internal/model"
	"lammah/internal/service"
	"lammah/internal/web"
)

// leadingCodePattern drops the punctuation or bidi mark that follows a link copied out of a message.
var leadingCodePattern = regexp.MustCompile(`^[[:alnum:]]*`)

// landingPages serves the public pages that a shared link opens. They name nobody.
type landingPages struct {
	config  config.Config
	service *service.Service
}

// landingPageData is the input of both templates. Code is the invite code or the test's token.
// LinkStatus is empty for an unknown token.
type landingPageData struct {
	BaseURL      string
	PageURL      string
	AppStoreURL  string
	PlayStoreURL string
	Code         string
	LinkStatus   model.LinkStatus
}

func (h Handler) addLandingPages(router *gin.Engine, config config.Config) {
	pages := landingPages{config: config, service: h.service}
	router.GET(service.CompatibilityLinkPath+":token", pages.renderCompatibilityPage)
	router.GET(service.InviteLinkPath+":code", pages.renderInvitePage)
}

func (p landingPages) renderCompatibilityPage(c *gin.Context) {
	token := strings.ToUpper(leadingCodePattern.FindString(c.Param("token")))
	data := p.buildData(service.CompatibilityLinkPath, token)
	link, err := p.service.GetCompatibilityLink(c.Request.Context(), uuid.Nil, token)
	if errors.Is(err, model.ErrNotFound) {
		web.RenderPage(c, http.StatusNotFound, "compatibility.html", data)
		return
	}
	if err != nil {
		_ = c.Error(err)
		web.RenderPage(c, http.StatusServiceUnavailable, "unavailable.html", nil)
		return
	}
	data.LinkStatus = link.Status
	web.RenderPage(c, http.StatusOK, "compatibility.html", data)
}

// renderInvitePage does not look the code up, which would let anyone test codes without the
// throttle on redemption.
func (p landingPages) renderInvitePage(c *gin.Context) {
	code, isWellFormed := model.ParseInviteCode(leadingCodePattern.FindString(c.Param("code")))
	if !isWellFormed {
		writeNotFound(c)
		return
	}
	web.RenderPage(c, http.StatusOK, "invite.html", p.buildData(service.InviteLinkPath, code))
}

func (p landingPages) buildData(linkPath, code string) landingPageData {
	return landingPageData{
		BaseURL:      p.config.PublicBaseURL,
		PageURL:      p.config.PublicBaseURL + linkPath + code,
		AppStoreURL:  p.config.AppStoreURL,
		PlayStoreURL: p.config.PlayStoreURL,
		Code:         code,
	}
}
