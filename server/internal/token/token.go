// Package token signs and verifies the JWTs of sessions and export links.
package token

import (
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"twofoil/server/internal/apperror"
)

// Audience keeps a token for one purpose from being used for another.
type Audience string

// The purposes of a token.
const (
	SessionAudience Audience = "session"
	ExportAudience  Audience = "export"
)

// Claims identifies a session. CoupleID is set only in export tokens.
type Claims struct {
	SessionID uuid.UUID `json:"sid"`
	UserID    uuid.UUID `json:"uid"`
	CoupleID  uuid.UUID `json:"cid,omitzero"`
}

type signedClaims struct {
	Claims
	jwt.RegisteredClaims
}

// Signer signs and verifies with HS256.
type Signer struct {
	Key []byte
	Now func() time.Time
}

// Sign returns a token that is valid for audience until expiresAt.
func (s Signer) Sign(audience Audience, claims Claims, expiresAt time.Time) (string, error) {
	registered := jwt.RegisteredClaims{Audience: jwt.ClaimStrings{string(audience)}, ExpiresAt: jwt.NewNumericDate(expiresAt)}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, signedClaims{Claims: claims, RegisteredClaims: registered}).SignedString(s.Key)
}

// Verify checks the signature, audience and expiry. It does not look the session up.
func (s Signer) Verify(audience Audience, signedToken string) (Claims, error) {
	var claims signedClaims
	_, err := jwt.ParseWithClaims(signedToken, &claims, func(*jwt.Token) (any, error) { return s.Key, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithAudience(string(audience)),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.Now))
	if err != nil {
		return Claims{}, apperror.New(apperror.Unauthorized, "%s token is missing, invalid or expired", audience)
	}
	return claims.Claims, nil
}
