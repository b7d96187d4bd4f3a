package httpapi

import (
	"fmt"
	"io/fs"
	"mime"
	"net/http"
	"path"
	"strings"

	"github.com/go-chi/chi/v5"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/booking"
	"kavua/server/internal/i18n"
)

// pageHandlers serves the booking page. Its index.html is a template over pageData, so that link
// previews show the business without running a script.
type pageHandlers struct {
	files     fs.FS
	index     *pageTemplate
	booking   *booking.Service
	publicURL string
}

type pageData struct {
	Language    api.Language
	Direction   string
	Title       string
	Description string
	// ImageURL is empty for a business without a logo.
	ImageURL string
	// Preloaded saves the page its first API request. Its keys are those of the page's request cache.
	Preloaded map[string]any
}

func (p pageHandlers) addRoutes(router chi.Router) {
	router.Get("/book/{slug}", p.serveBookingPage)
	router.Get("/book/{slug}/*", p.serveBookingPage)
	router.Get("/m/{token}", p.serveLinkPage)
	router.Get("/m/{token}/*", p.serveLinkPage)
	router.Get("/assets/{name}", p.serveAsset)
}

func (p pageHandlers) serveBookingPage(w http.ResponseWriter, r *http.Request) {
	slug := chi.URLParam(r, "slug")
	business, err := p.booking.GetPublicBusiness(r.Context(), slug)
	p.renderPage(w, r, business.Profile, map[string]any{"business:" + slug: business}, err)
}

func (p pageHandlers) serveLinkPage(w http.ResponseWriter, r *http.Request) {
	w.Header().Set("X-Robots-Tag", "noindex")
	token := chi.URLParam(r, "token")
	link, err := p.booking.GetLink(r.Context(), token)
	profile := link.Business
	profile.Language = link.Language
	p.renderPage(w, r, profile, map[string]any{"link:" + token: link}, err)
}

// serveAsset relies on the content hash in each asset's name. It prefers the build's Brotli file, which
// is a quarter smaller than what the compression middleware produces.
func (p pageHandlers) serveAsset(w http.ResponseWriter, r *http.Request) {
	w.Header().Set("Cache-Control", "public, max-age=31536000, immutable")
	name := "assets/" + chi.URLParam(r, "name")
	if _, err := fs.Stat(p.files, name+".br"); err == nil && strings.Contains(r.Header.Get("Accept-Encoding"), "br") {
		w.Header().Set("Content-Encoding", "br")
		w.Header().Set("Content-Type", mime.TypeByExtension(path.Ext(name)))
		name += ".br"
	}
	http.ServeFileFS(w, r, p.files, name)
}

// renderPage sends the page with the status of lookupError, which the page's script then explains.
func (p pageHandlers) renderPage(w http.ResponseWriter, r *http.Request, profile api.PublicProfile, preloaded map[string]any, lookupError error) {
	page, err := p.index.loadTemplate()
	if err != nil {
		writeError(w, r, fmt.Errorf("parse the built booking page: %w", err))
		return
	}
	statusCode := http.StatusOK
	if lookupError != nil {
		_, statusCode = reportError(r, lookupError)
		profile = api.PublicProfile{Name: "Kavua", Language: getRequester(r.Context()).Language}
		preloaded = map[string]any{}
	}
	data := pageData{
		Language:    profile.Language,
		Direction:   lo.Ternary(profile.Language == api.LanguageHe, "rtl", "ltr"),
		Title:       profile.Name,
		Description: i18n.Translate(profile.Language, "page.description", i18n.Data{"Business": profile.Name}),
		Preloaded:   preloaded,
	}
	if profile.LogoPath != nil {
		data.ImageURL = p.publicURL + *profile.LogoPath
	}
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	w.WriteHeader(statusCode)
	if err := page.Execute(w, data); err != nil {
		getLogger(r.Context()).WarnContext(r.Context(), "booking page was not sent", "error", err)
	}
}
