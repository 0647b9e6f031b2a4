package fake

import (
	"fmt"
	"net/http"

	"github.com/johannesboyne/gofakes3"
)

// Bucket is the name of the fake storage's only bucket.
const Bucket = "twofoil"

// NewStorageHandler serves the S3 API from backend. It checks neither signatures nor expiry.
func NewStorageHandler(backend gofakes3.Backend) (http.Handler, error) {
	if err := backend.CreateBucket(Bucket); err != nil && !gofakes3.IsAlreadyExists(err) {
		return nil, fmt.Errorf("create bucket %s: %w", Bucket, err)
	}
	return gofakes3.New(backend, gofakes3.WithInsecureCORS()).Server(), nil
}
