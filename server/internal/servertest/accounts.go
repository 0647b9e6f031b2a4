package servertest

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"twofoil/server/internal/api"
)

// RequestPasscode asks for a passcode and returns it from the fake mailbox.
func (s *Server) RequestPasscode(email string) string {
	s.t.Helper()
	s.NewClient().Send(http.MethodPost, "/auth/code", JSON{"email": email}).RequireSuccess()
	normalized, err := api.NormalizeEmail(email)
	require.NoError(s.t, err)
	passcode, isFound := s.Mail.FindPasscode(normalized)
	require.True(s.t, isFound, "no passcode was sent to %s", normalized)
	return passcode
}

// VerifyPasscode sends POST /auth/verify.
func (s *Server) VerifyPasscode(email, passcode string) Response {
	s.t.Helper()
	return s.NewClient().Send(http.MethodPost, "/auth/verify", JSON{"email": email, "code": passcode})
}

// SignIn returns a Client with a new session for email.
func (s *Server) SignIn(email string) *Client {
	s.t.Helper()
	session := Decode[api.Session](s.VerifyPasscode(email, s.RequestPasscode(email)))
	client := &Client{Server: s, Token: session.Token, Email: email}
	client.UserID = client.GetMe().User.ID
	return client
}

// CreateUser signs a new, unpaired user in.
func (s *Server) CreateUser() *Client {
	s.t.Helper()
	return s.SignIn(uuid.NewString() + "@example.com")
}

// CreateActiveCouple returns two new, paired users.
func (s *Server) CreateActiveCouple() (memberA, memberB *Client) {
	s.t.Helper()
	memberA, memberB = s.CreateUser(), s.CreateUser()
	PairUsers(memberA, memberB)
	return memberA, memberB
}

// PairUsers joins joiner to inviter, and sets the CoupleID of both.
func PairUsers(inviter, joiner *Client) {
	inviter.Server.t.Helper()
	coupleID := Decode[api.Me](joiner.JoinCouple(inviter.CreateInviteCode())).Couple.MustGet().ID
	inviter.CoupleID, joiner.CoupleID = coupleID, coupleID
}

// GetMe returns GET /me.
func (c *Client) GetMe() api.Me {
	c.Server.t.Helper()
	return Decode[api.Me](c.Send(http.MethodGet, "/me", nil))
}

// UpdateMe sends PATCH /me.
func (c *Client) UpdateMe(body JSON) Response {
	c.Server.t.Helper()
	return c.Send(http.MethodPatch, "/me", body)
}

// DeleteMe sends DELETE /me.
func (c *Client) DeleteMe() Response {
	c.Server.t.Helper()
	return c.Send(http.MethodDelete, "/me", nil)
}

// CreateInviteCode returns a new invite code.
func (c *Client) CreateInviteCode() string {
	c.Server.t.Helper()
	return Decode[api.InviteCode](c.Send(http.MethodPost, "/couples/code", nil)).Code
}

// JoinCouple sends POST /couples/join.
func (c *Client) JoinCouple(code string) Response {
	c.Server.t.Helper()
	return c.Send(http.MethodPost, "/couples/join", JSON{"code": code})
}

// SetAnniversary sends PUT /couples/anniversary.
func (c *Client) SetAnniversary(anniversary any) Response {
	c.Server.t.Helper()
	return c.Send(http.MethodPut, "/couples/anniversary", JSON{"anniversary": anniversary})
}

// DissolveCouple sends DELETE /couples/{coupleId} for c.CoupleID.
func (c *Client) DissolveCouple() Response {
	c.Server.t.Helper()
	return c.Send(http.MethodDelete, "/couples/"+c.CoupleID.String(), nil)
}
