package api

import (
	"context"
	"strings"

	"twofoil/server/internal/apperror"
	"twofoil/server/internal/store"
)

func (h *handlers) GetMe(ctx context.Context, _ GetMeRequestObject) (GetMeResponseObject, error) {
	me, err := h.loadMe(ctx)
	return GetMe200JSONResponse{me}, err
}

func (h *handlers) UpdateMe(ctx context.Context, request UpdateMeRequestObject) (UpdateMeResponseObject, error) {
	body := request.Body
	displayName := strings.Join(strings.Fields(getOrZero(body.DisplayName)), " ")
	if body.DisplayName != nil && displayName == "" {
		return nil, apperror.New(apperror.InvalidRequest, "displayName: must not be blank")
	}
	if err := h.checkObjectStored(ctx, toPointer(body.AvatarKey), "avatarKey"); err != nil {
		return nil, err
	}
	err := h.Store.UpdateProfile(ctx, getCaller(ctx), func(profile *store.Profile) {
		if displayName != "" {
			profile.DisplayName, profile.HasChosenName = displayName, true
		}
		assignIfSpecified(&profile.AvatarKey, body.AvatarKey, toPointer)
		assignIfSpecified(&profile.PushToken, body.PushToken, toTrimmedText)
		applyNotifyPrefs(&profile.NotifyPrefs, getOrZero(body.NotifyPrefs))
	})
	if err != nil {
		return nil, err
	}
	me, err := h.loadMe(ctx)
	return UpdateMe200JSONResponse{me}, err
}

func (h *handlers) DeleteMe(ctx context.Context, _ DeleteMeRequestObject) (DeleteMeResponseObject, error) {
	return DeleteMe204Response{}, h.Store.DeleteAccount(ctx, getCaller(ctx))
}

func applyNotifyPrefs(prefs *store.NotifyPrefs, update NotifyPrefsUpdate) {
	assignIfPresent(&prefs.AskScratch, update.AskScratch)
	assignIfPresent(&prefs.YourTurn, update.YourTurn)
	assignIfPresent(&prefs.Opened, update.Opened)
	assignIfPresent(&prefs.Comment, update.Comment)
	assignIfPresent(&prefs.Email, update.Email)
}

func (h *handlers) loadMe(ctx context.Context) (MeJSONResponse, error) {
	account, err := h.Store.GetAccount(ctx, getCaller(ctx).UserID)
	if err != nil {
		return MeJSONResponse{}, err
	}
	user, err := h.toUser(ctx, account.User)
	if err != nil {
		return MeJSONResponse{}, err
	}
	partner, err := h.toPartner(ctx, account.Partner)
	return MeJSONResponse{
		User:            user,
		Partner:         toNullable(partner),
		Couple:          toNullable(toCouple(account.Couple)),
		InviteCode:      toNullable(toInviteCode(account.InviteCode)),
		DissolvedCouple: toNullable(toDissolvedCouple(account)),
	}, err
}

func (h *handlers) toUser(ctx context.Context, user store.User) (User, error) {
	avatarURL, err := h.signOptionalDownload(ctx, user.AvatarKey)
	prefs := user.NotifyPrefs
	return User{
		ID:            user.ID,
		Email:         user.Email,
		DisplayName:   user.DisplayName,
		HasChosenName: user.HasChosenName,
		AvatarKey:     toNullable(user.AvatarKey),
		AvatarURL:     avatarURL,
		NotifyPrefs:   NotifyPrefs{AskScratch: prefs.AskScratch, YourTurn: prefs.YourTurn, Opened: prefs.Opened, Comment: prefs.Comment, Email: prefs.Email},
		CreatedAt:     user.CreatedAt,
	}, err
}

func (h *handlers) toPartner(ctx context.Context, user *store.User) (*Partner, error) {
	if user == nil {
		return nil, nil
	}
	avatarURL, err := h.signOptionalDownload(ctx, user.AvatarKey)
	return &Partner{ID: user.ID, DisplayName: user.DisplayName, AvatarKey: toNullable(user.AvatarKey), AvatarURL: avatarURL}, err
}
