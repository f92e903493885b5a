// Package config reads the server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"net/url"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minJWTSecretBytes = 32

// Config holds the settings of the API and the worker.
type Config struct {
	Database
	Storage    Storage
	AppLinks   AppLinks
	RateLimits RateLimits `envPrefix:"RATE_LIMIT_"`

	HTTPAddress string `env:"HTTP_ADDRESS" envDefault:":8080"`
	// PublicURL has no trailing slash.
	PublicURL      string   `env:"PUBLIC_URL,notEmpty"`
	CORSOrigins    []string `env:"CORS_ORIGINS"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
	RedisURL       string   `env:"REDIS_URL,notEmpty"`
	// RedisNamespace separates deployments that share a Redis server.
	RedisNamespace string `env:"REDIS_NAMESPACE" envDefault:"wetside"`
	JWTSecret      string `env:"JWT_SECRET,notEmpty"`
	SMTPURL        string `env:"SMTP_URL,notEmpty"`
	MailFrom       string `env:"MAIL_FROM,notEmpty"`
}

// Database holds the only settings that the maintenance commands need.
type Database struct {
	DatabaseURL            string `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"10"`
}

// Storage locates the object store for photos.
type Storage struct {
	Endpoint        string `env:"S3_ENDPOINT,notEmpty"`
	Bucket          string `env:"S3_BUCKET,notEmpty"`
	Region          string `env:"AWS_REGION" envDefault:"us-east-1"`
	AccessKeyID     string `env:"AWS_ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"AWS_SECRET_ACCESS_KEY,notEmpty"`
}

// AppLinks identifies the signed apps that may open share links.
type AppLinks struct {
	AndroidCertificates []string `env:"ANDROID_CERT_SHA256"`
	AppleTeamID         string   `env:"APPLE_TEAM_ID"`
}

// RateLimits apply to all instances together.
type RateLimits struct {
	RequestsPerMinute      int `env:"REQUESTS_PER_MINUTE" envDefault:"600"`
	CodesPerAddressPerHour int `env:"CODES_PER_ADDRESS_PER_HOUR" envDefault:"5"`
	CodesPerClientPerHour  int `env:"CODES_PER_CLIENT_PER_HOUR" envDefault:"20"`
	ReportsPerHour         int `env:"REPORTS_PER_HOUR" envDefault:"20"`
}

// Load reads and validates every setting.
func Load() (Config, error) {
	settings, err := env.ParseAs[Config]()
	if err != nil {
		return Config{}, err
	}
	settings.PublicURL = strings.TrimRight(settings.PublicURL, "/")
	return settings, settings.validate()
}

// LoadDatabase reads the database settings only.
func LoadDatabase() (Database, error) {
	return env.ParseAs[Database]()
}

func (c Config) validate() error {
	if len(c.JWTSecret) < minJWTSecretBytes {
		return fmt.Errorf("JWT_SECRET has %d bytes, expected at least %d", len(c.JWTSecret), minJWTSecretBytes)
	}
	if parsed, err := url.Parse(c.PublicURL); err != nil || parsed.Host == "" {
		return fmt.Errorf("PUBLIC_URL %q is not an absolute URL", c.PublicURL)
	}
	limits := c.RateLimits
	if min(limits.RequestsPerMinute, limits.CodesPerAddressPerHour, limits.CodesPerClientPerHour, limits.ReportsPerHour) < 1 {
		return errors.New("every RATE_LIMIT_ variable must be at least 1")
	}
	return nil
}
