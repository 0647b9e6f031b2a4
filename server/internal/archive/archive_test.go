package archive

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestFileNameKeepsLettersAndLosesSeparatorsAndDots(t *testing.T) {
	assert.Equal(t, "Côte d’Ivoire", sanitizeFileName("Côte d’Ivoire"))
	assert.Equal(t, "US Virgin Islands", sanitizeFileName(`../U.S. Virgin\ Islands:.`))
}
