package archive

import (
	"time"

	"github.com/google/uuid"

	"twofoil/server/internal/countries"
	"twofoil/server/internal/store"
)

type manifest struct {
	ExportedAt  time.Time         `json:"exportedAt"`
	Partners    []string          `json:"partners"`
	Anniversary *string           `json:"anniversary"`
	Countries   []manifestCountry `json:"countries"`
}

type manifestCountry struct {
	Iso2     string           `json:"iso2"`
	Name     string           `json:"name"`
	OpenedAt time.Time        `json:"openedAt"`
	Trips    []manifestTrip   `json:"trips,omitempty"`
	Memories []manifestMemory `json:"memories,omitempty"`
}

type manifestTrip struct {
	ID        uuid.UUID `json:"id"`
	Title     *string   `json:"title"`
	StartDate *string   `json:"startDate"`
	EndDate   *string   `json:"endDate"`
	Note      *string   `json:"note"`
}

type manifestMemory struct {
	File     string            `json:"file"`
	Kind     store.MediaKind   `json:"kind"`
	Author   string            `json:"author"`
	Caption  *string           `json:"caption"`
	TripID   *uuid.UUID        `json:"tripId"`
	TakenAt  *string           `json:"takenAt"`
	PostedAt time.Time         `json:"postedAt"`
	Comments []manifestComment `json:"comments,omitempty"`
}

type manifestComment struct {
	Author   string    `json:"author"`
	Text     string    `json:"text"`
	PostedAt time.Time `json:"postedAt"`
}

func buildManifest(album store.Album, paths map[uuid.UUID]string, exportedAt time.Time) manifest {
	result := manifest{ExportedAt: exportedAt.UTC(), Anniversary: formatDate(album.Couple.Anniversary), Countries: []manifestCountry{}}
	namesByUser := map[uuid.UUID]string{}
	for _, member := range album.Members {
		namesByUser[member.ID] = member.DisplayName
		result.Partners = append(result.Partners, member.DisplayName)
	}
	tripsByCountry := groupTripsByCountry(album.Trips)
	memoriesByCountry := groupMemoriesByCountry(album, paths, namesByUser)
	for _, country := range album.Countries {
		result.Countries = append(result.Countries, manifestCountry{
			Iso2:     country.Iso2,
			Name:     countries.GetName(country.Iso2),
			OpenedAt: country.OpenedAt.UTC(),
			Trips:    tripsByCountry[country.Iso2],
			Memories: memoriesByCountry[country.Iso2],
		})
	}
	return result
}

func groupTripsByCountry(trips []store.Trip) map[string][]manifestTrip {
	groups := map[string][]manifestTrip{}
	for _, trip := range trips {
		groups[trip.Iso2] = append(groups[trip.Iso2], manifestTrip{
			ID:        trip.ID,
			Title:     trip.Title,
			StartDate: formatDate(&trip.StartDate),
			EndDate:   formatDate(trip.EndDate),
			Note:      trip.Note,
		})
	}
	return groups
}

func groupMemoriesByCountry(album store.Album, paths, namesByUser map[uuid.UUID]string) map[string][]manifestMemory {
	commentsByMemory := map[uuid.UUID][]manifestComment{}
	for _, comment := range album.Comments {
		commentsByMemory[comment.MemoryID] = append(commentsByMemory[comment.MemoryID], manifestComment{
			Author:   namesByUser[comment.AuthorID],
			Text:     comment.Text,
			PostedAt: comment.CreatedAt.UTC(),
		})
	}
	groups := map[string][]manifestMemory{}
	for _, memory := range album.Memories {
		groups[memory.Iso2] = append(groups[memory.Iso2], manifestMemory{
			File:     paths[memory.ID],
			Kind:     memory.Kind,
			Author:   namesByUser[memory.AuthorID],
			Caption:  memory.Caption,
			TripID:   memory.TripID,
			TakenAt:  formatDate(memory.TakenAt),
			PostedAt: memory.CreatedAt.UTC(),
			Comments: commentsByMemory[memory.ID],
		})
	}
	return groups
}

func formatDate(date *time.Time) *string {
	if date == nil {
		return nil
	}
	return new(date.Format(time.DateOnly))
}
