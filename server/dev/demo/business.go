package demo

import (
	"context"
	"time"

	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/auth"
	"kavua/server/internal/database/store"
)

const password = "kavua-demo"

var staffMembers = []struct {
	name  text
	role  api.RoleKind
	color api.StaffColor
	login string
}{
	{text{"Yossi", "יוסי"}, api.RoleKindStaff, api.StaffColorBlue, "staff"},
	{text{"Maya", "מאיה"}, api.RoleKindStaff, api.StaffColorRose, ""},
	{text{"Rotem", "רותם"}, api.RoleKindReceptionist, api.StaffColorTeal, "reception"},
}

func (s *salon) seedBusiness(ctx context.Context) error {
	grant, err := s.signUpUser(ctx, "owner")
	if err != nil {
		return err
	}
	profile := api.BusinessProfile{
		Name: s.translateText(text{"Studio Dana", "סטודיו דנה"}), Slug: s.slug, TimeZone: "Asia/Jerusalem", Language: s.language,
		Phone: "050-555-0100", Address: s.translateText(text{"12 Example St, Tel Aviv", "רחוב הדוגמה 12, תל אביב"}),
	}
	user := auth.Actor{UserID: grant.Session.User.ID, TokenHash: auth.HashToken(grant.Token)}
	input := api.NewBusinessInput{Profile: profile, Kind: api.BusinessKindHair, OwnerName: s.translateText(text{"Dana", "דנה"})}
	business, err := s.Services.Business.CreateBusiness(ctx, user, input)
	if err != nil {
		return err
	}
	if s.owner, err = auth.Authenticate(ctx, s.DB, grant.Token); err != nil {
		return err
	}
	for weekday := range time.Friday {
		business.WeeklyHours.Days[weekday].Breaks = []api.MinuteRange{{StartMinute: 13*60 + 15, EndMinute: 13*60 + 45}}
	}
	if _, err := s.Services.Business.UpdateHours(ctx, s.owner, business.WeeklyHours); err != nil {
		return err
	}
	_, err = s.Services.Business.UpdateSetupStep(ctx, s.owner, api.SetupStepDone)
	return err
}

func (s *salon) seedStaff(ctx context.Context) error {
	roles, err := s.Services.Staff.ListRoles(ctx, s.owner)
	if err != nil {
		return err
	}
	rolesByKind := lo.KeyBy(roles, func(role api.Role) api.RoleKind { return role.Kind })
	s.staff = map[string]api.ID{"Dana": s.owner.StaffID}
	for _, member := range staffMembers {
		params := store.CreateStaffMemberParams{
			BusinessID: s.owner.Business.ID, RoleID: rolesByKind[member.role].ID, Name: s.translateText(member.name),
			Color: string(member.color), IsBookable: member.role == api.RoleKindStaff,
		}
		if member.login != "" {
			grant, err := s.signUpUser(ctx, member.login)
			if err != nil {
				return err
			}
			params.UserID = &grant.Session.User.ID
		}
		row, err := s.DB.CreateStaffMember(ctx, params)
		if err != nil {
			return err
		}
		s.staff[member.name.en] = row.ID
	}
	return nil
}

func (s *salon) signUpUser(ctx context.Context, login string) (api.SessionGrant, error) {
	input := api.SignUpInput{Email: login + "@" + s.slug + ".test", Password: password}
	return s.Services.Account.SignUp(ctx, auth.Requester{Language: s.language}, input)
}
