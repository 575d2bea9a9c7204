package devserver

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"lammah/internal/model"
)

// addAppStoreRoutes lets the app's fake Billing and the dev panel operate the fake store.
func (s *Server) addAppStoreRoutes(router gin.IRoutes) {
	router.GET("/dev/subscription", func(c *gin.Context) { c.JSON(http.StatusOK, s.AppStore.GetActivePurchase()) })
	router.POST("/dev/subscription", s.handlePurchasePlan)
	router.DELETE("/dev/subscription", func(*gin.Context) { s.AppStore.ExpireSubscription() })
}

func (s *Server) handlePurchasePlan(c *gin.Context) {
	var body struct {
		Plan model.Plan `json:"planId" binding:"oneof=plus_weekly plus_monthly"`
	}
	if c.BindJSON(&body) == nil {
		c.JSON(http.StatusOK, s.AppStore.PurchasePlan(body.Plan))
	}
}
