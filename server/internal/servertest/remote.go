package servertest

import "testing"

// NewRemote returns a Server for an API that was started elsewhere. It supports only its Clients'
// HTTP requests and DialSocket.
func NewRemote(t testing.TB, url string) *Server {
	return &Server{URL: url, t: t}
}

// SwitchServer returns a Client with the same session that calls another instance.
func (c *Client) SwitchServer(server *Server) *Client {
	client := *c
	client.Server = server
	return &client
}
