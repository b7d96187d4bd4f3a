// Package config reads and validates the production server's environment variables.
package config

import (
	"errors"
	"fmt"
	"net"
	"net/netip"
	"net/url"
	"os"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minSecretLength = 32

// Config is described variable by variable in docs/deployment.md.
type Config struct {
	DatabaseURL    string   `env:"DATABASE_URL,notEmpty"`
	HTTPAddress    string   `env:"HTTP_ADDR" envDefault:"127.0.0.1:8080"`
	PublicURL      string   `env:"PUBLIC_URL,notEmpty"`
	MediaDirectory string   `env:"MEDIA_DIRECTORY,notEmpty"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
	GatewayURL     string   `env:"GATEWAY_URL,notEmpty"`
	GatewaySecret  string   `env:"GATEWAY_SECRET,notEmpty"`
	SMTPHost       string   `env:"SMTP_HOST,notEmpty"`
	SMTPPort       int      `env:"SMTP_PORT" envDefault:"587"`
	SMTPUsername   string   `env:"SMTP_USERNAME"`
	SMTPPassword   string   `env:"SMTP_PASSWORD"`
	SMTPFrom       string   `env:"SMTP_FROM,notEmpty"`
}

// Load returns an error that names every missing or unsafe variable in environment.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if errors.Is(err, env.ParseError{}) {
		return Config{}, errors.New("SMTP_PORT must be a number")
	}
	if err != nil {
		return Config{}, err
	}
	config.PublicURL = strings.TrimSuffix(config.PublicURL, "/")
	return config, errors.Join(
		validateSecureURL("PUBLIC_URL", config.PublicURL),
		validateOrigin("PUBLIC_URL", config.PublicURL),
		validateSecureURL("GATEWAY_URL", config.GatewayURL),
		validateSecret("GATEWAY_SECRET", config.GatewaySecret),
		validateDirectory("MEDIA_DIRECTORY", config.MediaDirectory),
		validateProxies("TRUSTED_PROXIES", config.TrustedProxies),
	)
}

func validateSecureURL(variable, value string) error {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" {
		return fmt.Errorf("%s must be an absolute URL", variable)
	}
	isLoopback := parsed.Hostname() == "localhost" || net.ParseIP(parsed.Hostname()).IsLoopback()
	if parsed.Scheme == "https" || (parsed.Scheme == "http" && isLoopback) {
		return nil
	}
	return fmt.Errorf("%s must use https unless its host is a loopback address", variable)
}

func validateOrigin(variable, value string) error {
	if strings.Count(value, "/") > 2 {
		return fmt.Errorf("%s must have no path", variable)
	}
	return nil
}

func validateSecret(variable, value string) error {
	if len(value) < minSecretLength {
		return fmt.Errorf("%s must have at least %d characters", variable, minSecretLength)
	}
	return nil
}

// validateDirectory does not create the directory, because a missing one is often an unmounted volume.
func validateDirectory(variable, path string) error {
	if info, err := os.Stat(path); err != nil || !info.IsDir() {
		return fmt.Errorf("%s must be an existing directory: %q is not", variable, path)
	}
	return nil
}

func validateProxies(variable string, prefixes []string) error {
	for _, text := range prefixes {
		prefix, err := netip.ParsePrefix(text)
		if err != nil {
			return fmt.Errorf("%s must list CIDR prefixes separated by commas: %w", variable, err)
		}
		if prefix.Bits() == 0 {
			return fmt.Errorf("%s must not contain %s, which lets any client choose its address", variable, text)
		}
	}
	return nil
}
