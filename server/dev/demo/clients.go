package demo

import (
	"context"
	"fmt"
	"slices"
	"time"

	"cloud.google.com/go/civil"

	"kavua/server/api"
)

// featuredClients appear in today's calendar and in the other scripted data.
var featuredClients = []text{
	{"Noa Cohen", "נועה כהן"}, {"Tamar Biton", "תמר ביטון"}, {"Shira Levi", "שירה לוי"}, {"Omer Katz", "עומר כץ"},
	{"Avi Peretz", "אבי פרץ"}, {"Eitan Mor", "איתן מור"}, {"Lior Azulay", "ליאור אזולאי"}, {"Michal Tal", "מיכל טל"},
	{"Yael Bar", "יעל בר"}, {"Roni Gal", "רוני גל"}, {"Gili Shani", "גילי שני"}, {"Adi Ron", "עדי רון"},
	{"Shir Amar", "שיר עמר"}, {"Tom Harel", "תום הראל"}, {"Ido Segal", "עידו סגל"}, {"Hila Navon", "הילה נבון"},
	{"Alexandra Rosenblum-Ben Shimon", "אלכסנדרה רוזנבלום־בן שמעון"},
}

// The other clients are every combination of these names. The men's names come last.
var (
	firstNames = []text{
		{"Dafna", "דפנה"}, {"Keren", "קרן"}, {"Liat", "ליאת"}, {"Neta", "נטע"}, {"Orly", "אורלי"}, {"Sivan", "סיון"},
		{"Ben", "בן"}, {"Uri", "אורי"}, {"Ziv", "זיו"},
	}
	lastNames = []text{
		{"Mizrahi", "מזרחי"}, {"Friedman", "פרידמן"}, {"Dahan", "דהן"}, {"Golan", "גולן"},
		{"Haddad", "חדד"}, {"Weiss", "וייס"}, {"Ohana", "אוחנה"}, {"Carmi", "כרמי"},
	}
)

const maleFirstNameCount = 3

func (s *salon) seedClients(ctx context.Context) error {
	names := slices.Clone(featuredClients)
	for _, first := range firstNames {
		for _, last := range lastNames {
			names = append(names, text{first.en + " " + last.en, first.he + " " + last.he})
		}
	}
	s.clock.Set(s.now.AddDate(-1, 0, 0))
	for index, name := range names {
		created, err := s.Services.Client.CreateClient(ctx, s.owner, api.ClientInput{
			Name: s.translateText(name), Phone: new(fmt.Sprintf("050-555-%04d", 117+index)), Language: s.language,
			Birthday:       &civil.Date{Year: 1975 + index%25, Month: time.Month(1 + (index+2)%12), Day: 1 + (index*5+2)%28},
			MarketingOptIn: index%3 != 2,
		})
		if err != nil {
			return err
		}
		s.clients = append(s.clients, created)
	}
	return nil
}

// getClient returns one of featuredClients by their English name.
func (s *salon) getClient(name string) api.Client {
	return s.clients[slices.IndexFunc(featuredClients, func(featured text) bool { return featured.en == name })]
}

// pickClient returns a random client who is not featured.
func (s *salon) pickClient(isMale bool) api.Client {
	firstMaleIndex := len(s.clients) - maleFirstNameCount*len(lastNames)
	candidates := s.clients[len(featuredClients):firstMaleIndex]
	if isMale {
		candidates = s.clients[firstMaleIndex:]
	}
	return candidates[s.random.IntN(len(candidates))]
}
