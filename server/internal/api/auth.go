package api

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"strings"

	"twofoil/server/internal/apperror"
	"twofoil/server/internal/mail"
	"twofoil/server/internal/store"
	"twofoil/server/internal/token"
)

var errInvalidEmail = apperror.New(apperror.InvalidRequest, "email: must be a deliverable address such as name@example.com")

func (h *handlers) RequestPasscode(ctx context.Context, request RequestPasscodeRequestObject) (RequestPasscodeResponseObject, error) {
	email, err := NormalizeEmail(request.Body.Email)
	if err != nil {
		return nil, err
	}
	// A client that disconnects must not abort the delivery, or its e-mail could arrive with a
	// passcode that was never stored.
	deliveryCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), requestTimeout)
	defer cancel()
	err = h.Store.DeliverPasscode(deliveryCtx, email, getClientNetwork(ctx), func(passcode string) error {
		return h.sendPasscode(deliveryCtx, email, passcode)
	})
	return RequestPasscode204Response{}, err
}

func (h *handlers) sendPasscode(ctx context.Context, email, passcode string) error {
	message, err := mail.ComposePasscode(email, passcode, store.PasscodeLifetime)
	if err != nil {
		return err
	}
	err = h.MailSender.Send(ctx, message)
	if errors.Is(err, mail.ErrRecipientRejected) {
		return errInvalidEmail
	}
	if err != nil {
		return fmt.Errorf("%w: %w", errMailUnavailable, err)
	}
	return nil
}

func (h *handlers) VerifyPasscode(ctx context.Context, request VerifyPasscodeRequestObject) (VerifyPasscodeResponseObject, error) {
	email, err := NormalizeEmail(request.Body.Email)
	if err != nil {
		return nil, err
	}
	if err := h.Store.ConsumePasscode(ctx, email, strings.Join(strings.Fields(request.Body.Code), "")); err != nil {
		return nil, err
	}
	session, err := h.Store.CreateSession(ctx, email)
	if err != nil {
		return nil, err
	}
	response, err := h.signSession(session)
	return VerifyPasscode200JSONResponse{response}, err
}

func (h *handlers) RefreshSession(ctx context.Context, _ RefreshSessionRequestObject) (RefreshSessionResponseObject, error) {
	session, err := h.Store.RefreshSession(ctx, getCaller(ctx))
	if err != nil {
		return nil, err
	}
	response, err := h.signSession(session)
	return RefreshSession200JSONResponse{response}, err
}

func (h *handlers) DeleteSession(ctx context.Context, _ DeleteSessionRequestObject) (DeleteSessionResponseObject, error) {
	return DeleteSession204Response{}, h.Store.DeleteSession(ctx, getCaller(ctx))
}

func (h *handlers) signSession(session store.Session) (SessionJSONResponse, error) {
	signedToken, err := h.Signer.Sign(token.SessionAudience, token.Claims{SessionID: session.ID, UserID: session.UserID}, session.ExpiresAt)
	return SessionJSONResponse{Token: signedToken}, err
}

// NormalizeEmail trims and lowercases an address, and refuses anything but a bare local@domain.tld.
func NormalizeEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(input))
	parsed, err := netmail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	if err != nil || parsed.Address != email || !strings.Contains(domain, ".") || strings.HasPrefix(domain, "[") {
		return "", errInvalidEmail
	}
	return email, nil
}
