package servertest

import (
	"net/http"

	"twofoil/server/internal/api"
)

// PutScratch sends PUT /scratch/{iso2} without a revision.
func (c *Client) PutScratch(iso2 string, progress float64) Response {
	c.Server.t.Helper()
	return c.Send(http.MethodPut, "/scratch/"+iso2, JSON{"coupleId": c.CoupleID, "progress": progress})
}

// FinishScratch finishes a country and returns its state.
func (c *Client) FinishScratch(iso2 string) api.CountryState {
	c.Server.t.Helper()
	return Decode[api.CountryState](c.PutScratch(iso2, 1))
}

// OpenCountry finishes a country as both partners.
func OpenCountry(first, second *Client, iso2 string) {
	first.Server.t.Helper()
	first.FinishScratch(iso2)
	second.FinishScratch(iso2)
}

// AskPartner sends POST /ask/{iso2}.
func (c *Client) AskPartner(iso2 string) Response {
	c.Server.t.Helper()
	return c.Send(http.MethodPost, "/ask/"+iso2, nil)
}

// GetStates returns GET /states by iso2.
func (c *Client) GetStates() map[string]api.CountryState {
	c.Server.t.Helper()
	states := map[string]api.CountryState{}
	for _, state := range Decode[api.ListCountryStates200JSONResponse](c.Send(http.MethodGet, "/states", nil)).States {
		states[state.Iso2] = state
	}
	return states
}

// ListNotifications returns the unread notifications.
func (c *Client) ListNotifications() []api.Notification {
	c.Server.t.Helper()
	return Decode[api.ListNotifications200JSONResponse](c.Send(http.MethodGet, "/notifications", nil)).Notifications
}

// SummarizeNotifications returns the unread notifications as "<type> <iso2>".
func (c *Client) SummarizeNotifications() []string {
	c.Server.t.Helper()
	var summaries []string
	for _, notification := range c.ListNotifications() {
		summaries = append(summaries, string(notification.Type)+" "+notification.Payload.Iso2)
	}
	return summaries
}

// MarkNotificationsRead sends POST /notifications/read.
func (c *Client) MarkNotificationsRead(notifications []api.Notification) {
	c.Server.t.Helper()
	ids := []api.ID{}
	for _, notification := range notifications {
		ids = append(ids, notification.ID)
	}
	c.Send(http.MethodPost, "/notifications/read", JSON{"ids": ids}).RequireSuccess()
}
