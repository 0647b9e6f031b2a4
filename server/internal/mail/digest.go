package mail

import (
	"fmt"
	"slices"
	"strings"

	"twofoil/server/internal/countries"
	"twofoil/server/internal/store"
)

const maxListedCountries = 8

type digestSection struct {
	Heading   string
	Countries string
	Color     string
}

// ComposeDigest returns the e-mail about a user's unread notifications. It quotes no comment.
func ComposeDigest(digest store.Digest) (Message, error) {
	formats := []struct {
		notificationType store.NotificationType
		heading          string
		subjectPrefix    string
		color            string
	}{
		{store.NotificationYourTurn, "Your turn to scratch", "Your turn in ", "#C42B40"},
		{store.NotificationAskScratch, digest.PartnerName + " asked you to scratch", digest.PartnerName + " asked you to scratch ", "#0A736F"},
		{store.NotificationOpened, "Opened together", "You both opened ", "#F8BE3F"},
		{store.NotificationComment, "New comments from " + digest.PartnerName, digest.PartnerName + " commented on your memories of ", "#9B7BE0"},
	}
	var subject string
	var sections []digestSection
	for _, format := range formats {
		names := listCountryNames(digest.Notifications, format.notificationType)
		if len(names) == 0 {
			continue
		}
		if subject == "" {
			subject = format.subjectPrefix + summarizeNames(names)
		}
		sections = append(sections, digestSection{Heading: format.heading, Countries: joinNames(names), Color: format.color})
	}
	return renderMessage("digest", digest.Email, subject, map[string]any{"PartnerName": digest.PartnerName, "Sections": sections})
}

func listCountryNames(notifications []store.Notification, notificationType store.NotificationType) []string {
	var names []string
	for _, notification := range notifications {
		name := countries.GetName(notification.Iso2)
		if notification.Type == notificationType && !slices.Contains(names, name) {
			names = append(names, name)
		}
	}
	return names
}

func summarizeNames(names []string) string {
	if len(names) == 1 {
		return names[0]
	}
	return fmt.Sprintf("%d countries", len(names))
}

func joinNames(names []string) string {
	if len(names) > maxListedCountries {
		return fmt.Sprintf("%s and %d more", strings.Join(names[:maxListedCountries], ", "), len(names)-maxListedCountries)
	}
	lastIndex := len(names) - 1
	if lastIndex == 0 {
		return names[0]
	}
	return strings.Join(names[:lastIndex], ", ") + " and " + names[lastIndex]
}
