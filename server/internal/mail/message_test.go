package mail_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofoil/server/internal/mail"
	"twofoil/server/internal/store"
)

func composeDigest(t *testing.T, partnerName string, notificationType store.NotificationType, iso2s ...string) mail.Message {
	digest := store.Digest{Email: "ben@example.com", PartnerName: partnerName}
	for _, iso2 := range iso2s {
		digest.Notifications = append(digest.Notifications, store.Notification{Type: notificationType, Iso2: iso2})
	}
	message, err := mail.ComposeDigest(digest)
	require.NoError(t, err)
	return message
}

func TestPasscodeAndLifetimeAreInBothParts(t *testing.T) {
	message, err := mail.ComposePasscode("ana@example.com", "012345", 10*time.Minute)
	require.NoError(t, err)
	for _, part := range []string{message.Text, message.HTML} {
		assert.Contains(t, part, "012345")
		assert.Contains(t, part, "10 minutes")
	}
}

func TestDigestNamesEachCountryOnce(t *testing.T) {
	assert.Equal(t, "Ana asked you to scratch Spain", composeDigest(t, "Ana", store.NotificationAskScratch, "ES", "ES").Subject)
}

func TestLongDigestIsSummarized(t *testing.T) {
	message := composeDigest(t, "Ana", store.NotificationYourTurn, "IT", "FR", "ES", "PT", "DE", "JP", "BR", "MX", "EG", "IN")
	assert.Equal(t, "Your turn in 10 countries", message.Subject)
	assert.Contains(t, message.Text, "Brazil, Mexico and 2 more")
}

func TestPartnerNameStaysTextInHTML(t *testing.T) {
	message := composeDigest(t, "<b>Ana</b>", store.NotificationComment, "IT")
	assert.NotContains(t, message.HTML, "<b>")
	assert.Contains(t, message.HTML, "&lt;b&gt;Ana&lt;/b&gt;")
}
