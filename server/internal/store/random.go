package store

import (
	"crypto/rand"
	"fmt"
	"math/big"
)

func generateRandomCode(alphabet string, length int) (string, error) {
	code := make([]byte, length)
	for index := range code {
		letterIndex, err := rand.Int(rand.Reader, big.NewInt(int64(len(alphabet))))
		if err != nil {
			return "", fmt.Errorf("generate random code: %w", err)
		}
		code[index] = alphabet[letterIndex.Int64()]
	}
	return string(code), nil
}
