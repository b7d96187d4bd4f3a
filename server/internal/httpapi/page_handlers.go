package httpapi

import (
	"fmt"
	"html/template"
	"io/fs"
	"net/http"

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
	// Business saves the booking page a round trip before it shows the services. It is nil on other pages.
	Business *api.PublicBusiness
}

func (p pageHandlers) addRoutes(router chi.Router) {
	router.Get("/book/{slug}", p.serveBookingPage)
	router.Get("/book/{slug}/*", p.serveBookingPage)
	router.Get("/m/{token}", p.serveLinkPage)
	router.Get("/m/{token}/*", p.serveLinkPage)
	router.Get("/assets/{name}", p.serveAsset)
}

func (p pageHandlers) serveBookingPage(w http.ResponseWriter, r *http.Request) {
	business, err := p.booking.GetPublicBusiness(r.Context(), chi.URLParam(r, "slug"))
	p.renderPage(w, r, business.Profile, lo.Ternary(err == nil, &business, nil), err)
}

func (p pageHandlers) serveLinkPage(w http.ResponseWriter, r *http.Request) {
	w.Header().Set("X-Robots-Tag", "noindex")
	link, err := p.booking.GetLink(r.Context(), chi.URLParam(r, "token"))
	link.Business.Language = link.Language
	p.renderPage(w, r, link.Business, nil, err)
}

// serveAsset relies on the content hash in each asset's name.
func (p pageHandlers) serveAsset(w http.ResponseWriter, r *http.Request) {
	w.Header().Set("Cache-Control", "public, max-age=31536000, immutable")
	http.FileServerFS(p.files).ServeHTTP(w, r)
}

// renderPage sends the page with the status of lookupError, which the page's script then explains.
func (p pageHandlers) renderPage(w http.ResponseWriter, r *http.Request, profile api.PublicProfile, business *api.PublicBusiness, lookupError error) {
	page, err := template.ParseFS(p.files, "index.html")
	if err != nil {
		writeError(w, r, fmt.Errorf("parse the built booking page: %w", err))
		return
	}
	statusCode := http.StatusOK
	if lookupError != nil {
		_, statusCode = reportError(r, lookupError)
		profile = api.PublicProfile{Name: "Kavua", Language: getRequester(r.Context()).Language}
	}
	data := pageData{
		Language:    profile.Language,
		Direction:   lo.Ternary(profile.Language == api.LanguageHe, "rtl", "ltr"),
		Title:       profile.Name,
		Description: i18n.Translate(profile.Language, "page.description", i18n.Data{"Business": profile.Name}),
		Business:    business,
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
