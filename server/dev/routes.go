package main

import (
	"database/sql"
	"net/http"

	"github.com/gin-gonic/gin"

	"twofoil/server/dev/fake"
	"twofoil/server/internal/api"
	"twofoil/server/internal/app"
)

func registerDevRoutes(server *app.App, mailSender *fake.MailSender) {
	server.Router.GET("/dev/passcode", func(c *gin.Context) { getPasscode(c, mailSender) })
	server.Router.POST("/dev/expire-invite", func(c *gin.Context) { expireInviteCode(c, server.Database) })
}

func getPasscode(c *gin.Context, mailSender *fake.MailSender) {
	email, err := api.NormalizeEmail(c.Query("email"))
	if err != nil {
		c.JSON(http.StatusBadRequest, api.Error{Code: api.ErrorCodeInvalidRequest, Message: "email: must be a URL-encoded address"})
		return
	}
	passcode, isFound := mailSender.FindPasscode(email)
	if !isFound {
		c.JSON(http.StatusNotFound, api.Error{Code: api.ErrorCodeNotFound, Message: "no passcode was sent to email"})
		return
	}
	c.JSON(http.StatusOK, gin.H{"passcode": passcode})
}

func expireInviteCode(c *gin.Context, database *sql.DB) {
	var body struct {
		Code string `json:"code" binding:"required"`
	}
	if err := c.ShouldBindJSON(&body); err != nil {
		c.JSON(http.StatusBadRequest, api.Error{Code: api.ErrorCodeInvalidRequest, Message: "code: is required"})
		return
	}
	_, err := database.ExecContext(c.Request.Context(),
		"UPDATE invite_codes SET expires_at = now() - interval '1 minute' WHERE code = $1", api.NormalizeInviteCode(body.Code))
	if err != nil {
		c.JSON(http.StatusInternalServerError, api.Error{Code: api.ErrorCodeInternal, Message: err.Error()})
		return
	}
	c.Status(http.StatusNoContent)
}
