package api_test

import (
	"fmt"
	"maps"
	"math"
	"math/rand/v2"
	"slices"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
)

const randomValueCount = 4

var (
	// Decoding refuses the second depth, and only the schema refuses the first.
	nestingDepths = []int{5_000, 20_000}
	sampleRunes   = []rune("aZ9 -_'%\u00e9\u0301\u202e\u4e16\U0001F30D")
	// badEncodings are NUL, lone and reversed surrogates, and invalid, overlong, truncated and surrogate UTF-8.
	badEncodings = []string{`\u0000`, `\ud83c`, `\uDF0D`, `\udf0d\ud83c`, "\x00", "\xff", "\xc0\xaf", "\xf0\x9f", "\xed\xa0\x80"}

	literalsByType = map[string]string{"string": `"1"`, "number": "0.5", "boolean": "true", "array": "[]", "object": "{}"}

	badStringsByFormat = map[string][]string{
		"uuid": {"1", "00000000-0000-0000-0000-000000000000", "g47ac10b-58cc-4372-a567-0e02b2c3d479", "f47ac10b-58cc-4372-a567-0e02b2c3d4790"},
		"date": {"0000-01-01", "0001-01-01", "1899-12-31", "2101-01-01", "9999-12-31", "10000-01-01", "-2020-01-01", "2021-02-29", "2020-13-01", "2020-1-1", "2020-01-01T00:00:00Z", "infinity"},
	}
)

// badValueGenerator derives values that a schema does not allow.
type badValueGenerator struct{ random *rand.Rand }

// generateJSON returns JSON texts, some of which are malformed too.
func (g badValueGenerator) generateJSON(schema *openapi3.Schema) []string {
	values := []string{"NaN", "1e999", "-1e999", strings.Repeat("9", 400)}
	for _, depth := range nestingDepths {
		values = append(values, strings.Repeat("[", depth)+strings.Repeat("]", depth))
	}
	if !schema.Nullable {
		values = append(values, "null")
	}
	for _, typeName := range slices.Sorted(maps.Keys(literalsByType)) {
		if !schema.Type.Is(typeName) {
			values = append(values, literalsByType[typeName])
		}
	}
	switch {
	case schema.Type.Is("string"):
		for _, text := range g.generateStrings(schema) {
			values = append(values, `"`+text+`"`)
		}
	case schema.Type.Is("integer"), schema.Type.Is("number"):
		values = append(values, g.generateNumbers(schema)...)
	case schema.Type.Is("array"):
		for _, item := range g.generateJSON(schema.Items.Value) {
			values = append(values, "["+item+"]")
		}
		values = append(values, "["+strings.Repeat(getValidItem(schema.Items.Value)+",", int(*schema.MaxItems))+getValidItem(schema.Items.Value)+"]")
	case schema.Type.Is("object"):
		for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
			for _, member := range g.generateJSON(schema.Properties[name].Value) {
				values = append(values, fmt.Sprintf(`{%q:%s}`, name, member))
			}
		}
	}
	return values
}

// generateStrings returns the contents of JSON strings.
func (g badValueGenerator) generateStrings(schema *openapi3.Schema) []string {
	values := slices.Clone(badStringsByFormat[schema.Format])
	for _, encoding := range badEncodings {
		values = append(values, "a"+g.generateText(g.random.IntN(3))+encoding+"@example.com")
	}
	isRestricted := schema.Format != "" || schema.Pattern != "" || len(schema.Enum) > 0
	if schema.MinLength > 0 || isRestricted {
		values = append(values, "")
	}
	for index := range randomValueCount {
		if isRestricted {
			values = append(values, g.generateText(3+g.random.IntN(25)))
		}
		if schema.MaxLength != nil {
			values = append(values, g.generateText(int(*schema.MaxLength)+1+index*g.random.IntN(100)))
		}
	}
	return values
}

func (g badValueGenerator) generateNumbers(schema *openapi3.Schema) []string {
	numbers := []float64{math.MaxFloat64, -math.MaxFloat64, 1 << 64}
	if schema.Format == "int32" {
		numbers = append(numbers, math.MaxInt32+1)
	}
	for index := range randomValueCount {
		distance := float64(1 + index*g.random.IntN(1_000_000))
		if schema.Min != nil {
			numbers = append(numbers, *schema.Min-distance)
		}
		if schema.Max != nil {
			numbers = append(numbers, *schema.Max+distance)
		}
	}
	values := []string{"9223372036854775808"}
	for _, number := range numbers {
		values = append(values, strconv.FormatFloat(number, 'f', -1, 64))
	}
	return values
}

func (g badValueGenerator) generateText(runeCount int) string {
	runes := make([]rune, runeCount)
	for index := range runes {
		runes[index] = sampleRunes[g.random.IntN(len(sampleRunes))]
	}
	return string(runes)
}

func getValidItem(schema *openapi3.Schema) string {
	switch {
	case schema.Format == "uuid":
		return `"f47ac10b-58cc-4372-a567-0e02b2c3d479"`
	case schema.Type.Is("string"):
		return `"IT"`
	default:
		return "1"
	}
}
