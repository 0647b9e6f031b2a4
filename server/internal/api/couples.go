package api

import (
	"context"
	"strings"
	"time"
	"unicode"

	"twofoil/server/internal/store"
)

func (h *handlers) CreateInviteCode(ctx context.Context, _ CreateInviteCodeRequestObject) (CreateInviteCodeResponseObject, error) {
	invite, err := h.Store.CreateInviteCode(ctx, getCaller(ctx))
	return CreateInviteCode200JSONResponse(*toInviteCode(&invite)), err
}

func (h *handlers) JoinCouple(ctx context.Context, request JoinCoupleRequestObject) (JoinCoupleResponseObject, error) {
	if err := h.Store.JoinCouple(ctx, getCaller(ctx), NormalizeInviteCode(request.Body.Code)); err != nil {
		return nil, err
	}
	me, err := h.loadMe(ctx)
	return JoinCouple200JSONResponse{me}, err
}

func (h *handlers) SetAnniversary(ctx context.Context, request SetAnniversaryRequestObject) (SetAnniversaryResponseObject, error) {
	if err := h.Store.SetAnniversary(ctx, getCaller(ctx), toDatePointer(request.Body.Anniversary)); err != nil {
		return nil, err
	}
	me, err := h.loadMe(ctx)
	return SetAnniversary200JSONResponse{me}, err
}

func (h *handlers) DissolveCouple(ctx context.Context, request DissolveCoupleRequestObject) (DissolveCoupleResponseObject, error) {
	if err := h.Store.DissolveCouple(ctx, getCaller(ctx), request.CoupleID); err != nil {
		return nil, err
	}
	me, err := h.loadMe(ctx)
	return DissolveCouple200JSONResponse{me}, err
}

// NormalizeInviteCode uppercases a typed code and removes its spaces and hyphens.
func NormalizeInviteCode(input string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsSpace(character) || unicode.Is(unicode.Dash, character) {
			return -1
		}
		return unicode.ToUpper(character)
	}, input)
}

func toCouple(couple *store.Couple) *Couple {
	if couple == nil {
		return nil
	}
	return &Couple{
		ID:          couple.ID,
		Status:      CoupleStatus(couple.Status),
		MemberA:     *couple.MemberA,
		MemberB:     toNullable(couple.MemberB),
		Anniversary: toNullableDate(couple.Anniversary),
		CreatedAt:   couple.CreatedAt,
	}
}

func toInviteCode(invite *store.InviteCode) *InviteCode {
	if invite == nil {
		return nil
	}
	return &InviteCode{Code: invite.Code, ExpiresAt: invite.ExpiresAt}
}

func toDissolvedCouple(account store.Account) *DissolvedCouple {
	couple := account.DissolvedCouple
	if couple == nil {
		return nil
	}
	var partnerName *string
	var restorableUntil *time.Time
	if account.FormerPartner != nil {
		partnerName, restorableUntil = &account.FormerPartner.DisplayName, new(couple.DissolvedAt.Add(store.RetentionPeriod))
	}
	return &DissolvedCouple{
		ID:              couple.ID,
		PartnerName:     toNullable(partnerName),
		DissolvedAt:     *couple.DissolvedAt,
		IsDissolvedByMe: getOrZero(couple.DissolvedBy) == account.User.ID,
		RestorableUntil: toNullable(restorableUntil),
	}
}
