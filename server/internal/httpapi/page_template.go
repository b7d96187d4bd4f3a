package httpapi

import (
	"html/template"
	"io/fs"
	"sync"
	"time"
)

const pageTemplateName = "index.html"

// pageTemplate caches the parsed index.html by modification time. An embedded file is parsed once, and
// the file of a watch build after each rebuild, which changes the asset names in it.
type pageTemplate struct {
	files fs.FS

	mutex   sync.Mutex
	parsed  *template.Template
	modTime time.Time
}

func (p *pageTemplate) loadTemplate() (*template.Template, error) {
	info, err := fs.Stat(p.files, pageTemplateName)
	if err != nil {
		return nil, err
	}
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.parsed == nil || !info.ModTime().Equal(p.modTime) {
		p.parsed, err = template.ParseFS(p.files, pageTemplateName)
		p.modTime = info.ModTime()
	}
	return p.parsed, err
}
