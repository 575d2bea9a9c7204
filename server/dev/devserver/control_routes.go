package devserver

import (
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"lammah/dev/fake"
)

// addControlRoutes serves /dev/ for the dev panel and the browser tests, and the rest from next.
func (s *Server) addControlRoutes(next http.Handler) http.Handler {
	router := gin.New()
	router.POST("/dev/sign-in", s.handleSignIn)
	router.PUT("/dev/model", s.handleSetModel)
	router.POST("/dev/clock", s.handleAdvanceClock)
	router.GET("/dev/latest-mail", func(c *gin.Context) { c.JSON(http.StatusOK, s.MailSender.GetLatestMail()) })
	router.GET("/dev/notifications", func(c *gin.Context) { c.JSON(http.StatusOK, s.PushSender.ListNotifications()) })
	s.addAppStoreRoutes(router)

	mux := http.NewServeMux()
	mux.Handle("/dev/", router)
	mux.Handle("/", next)
	return mux
}

func (s *Server) handleSignIn(c *gin.Context) {
	var account Account
	if c.BindJSON(&account) != nil {
		return
	}
	result, err := s.SignIn(c.Request.Context(), account)
	if err != nil {
		c.String(http.StatusInternalServerError, err.Error())
		return
	}
	c.JSON(http.StatusOK, gin.H{"token": result.Token})
}

func (s *Server) handleSetModel(c *gin.Context) {
	var body struct {
		Mode         fake.ModelMode `json:"mode"`
		DelaySeconds float64        `json:"delaySeconds"`
	}
	if c.BindJSON(&body) == nil {
		s.LanguageModel.SetBehavior(fake.ModelBehavior{Mode: body.Mode, Delay: time.Duration(body.DelaySeconds * float64(time.Second))})
	}
}

func (s *Server) handleAdvanceClock(c *gin.Context) {
	var body struct {
		Hours int `json:"hours"`
	}
	if c.BindJSON(&body) == nil {
		s.Clock.AdvanceTime(time.Duration(body.Hours) * time.Hour)
		c.JSON(http.StatusOK, gin.H{"now": s.Clock.GetTime()})
	}
}
