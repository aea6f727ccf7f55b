package mail

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/hkdf"
	"crypto/sha256"
	"encoding/json"
)

const aes256KeySize = 32

// payloadCipher encrypts task payloads, so that Redis and its snapshots hold no address or code.
type payloadCipher struct {
	aead cipher.AEAD
}

func newPayloadCipher(secret string) (payloadCipher, error) {
	key, err := hkdf.Key(sha256.New, []byte(secret), nil, "mail task payload", aes256KeySize)
	if err != nil {
		return payloadCipher{}, err
	}
	block, err := aes.NewCipher(key)
	if err != nil {
		return payloadCipher{}, err
	}
	aead, err := cipher.NewGCMWithRandomNonce(block)
	return payloadCipher{aead: aead}, err
}

func (c payloadCipher) encryptMessage(message CodeMessage) ([]byte, error) {
	plaintext, err := json.Marshal(message)
	if err != nil {
		return nil, err
	}
	return c.aead.Seal(nil, nil, plaintext, nil), nil //nolint:gosec // NewGCMWithRandomNonce generates the nonce.
}

func (c payloadCipher) decryptMessage(payload []byte) (CodeMessage, error) {
	var message CodeMessage
	plaintext, err := c.aead.Open(nil, nil, payload, nil)
	if err == nil {
		err = json.Unmarshal(plaintext, &message)
	}
	return message, err
}
