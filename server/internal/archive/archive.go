// Package archive writes a couple's album as a ZIP.
package archive

import (
	"archive/zip"
	"encoding/json"
	"fmt"
	"io"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"

	"twofoil/server/internal/countries"
	"twofoil/server/internal/store"
)

const manifestPath = "album.json"

var extensionsByContentType = map[string]string{
	"image/jpeg":      "jpg",
	"video/mp4":       "mp4",
	"video/quicktime": "mov",
	"video/webm":      "webm",
	"audio/mp4":       "m4a",
	"audio/webm":      "webm",
}

// ObjectOpener streams a stored object.
type ObjectOpener func(key uuid.UUID) (io.ReadCloser, error)

// WriteAlbum streams the manifest and then one object at a time. After an error it leaves the
// central directory out, so the output is not a valid ZIP.
func WriteAlbum(output io.Writer, album store.Album, exportedAt time.Time, openObject ObjectOpener) error {
	zipWriter := zip.NewWriter(output)
	paths := buildMemoryPaths(album.Memories)
	manifestWriter, err := zipWriter.CreateHeader(&zip.FileHeader{Name: manifestPath, Method: zip.Deflate, Modified: exportedAt})
	if err != nil {
		return err
	}
	encoder := json.NewEncoder(manifestWriter)
	encoder.SetIndent("", "  ")
	encoder.SetEscapeHTML(false)
	if err := encoder.Encode(buildManifest(album, paths, exportedAt)); err != nil {
		return fmt.Errorf("write %s: %w", manifestPath, err)
	}
	for _, memory := range album.Memories {
		if err := writeMemory(zipWriter, memory, paths[memory.ID], openObject); err != nil {
			return fmt.Errorf("write memory %s: %w", memory.ID, err)
		}
	}
	return zipWriter.Close()
}

func writeMemory(zipWriter *zip.Writer, memory store.Memory, path string, openObject ObjectOpener) error {
	object, err := openObject(memory.MediaKey)
	if err != nil {
		return err
	}
	defer object.Close()
	// Media is compressed already.
	fileWriter, err := zipWriter.CreateHeader(&zip.FileHeader{Name: path, Method: zip.Store, Modified: memory.CreatedAt})
	if err != nil {
		return err
	}
	_, err = io.Copy(fileWriter, object)
	return err
}

// buildMemoryPaths returns paths such as "Italy/2026-05-01 photo 001.jpg", which hold no user text.
func buildMemoryPaths(memories []store.Memory) map[uuid.UUID]string {
	paths := make(map[uuid.UUID]string, len(memories))
	fileCounts := map[string]int{}
	for _, memory := range memories {
		directory := sanitizeFileName(countries.GetName(memory.Iso2))
		fileCounts[directory]++
		date := memory.TimelineDate
		if memory.TakenAt != nil {
			date = *memory.TakenAt
		}
		paths[memory.ID] = fmt.Sprintf("%s/%s %s %03d.%s",
			directory, date.Format(time.DateOnly), memory.Kind, fileCounts[directory], extensionsByContentType[memory.ContentType])
	}
	return paths
}

// sanitizeFileName keeps only characters that every common file system accepts in any position.
func sanitizeFileName(name string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || strings.ContainsRune(" -&'’()", character) {
			return character
		}
		return -1
	}, name)
}
