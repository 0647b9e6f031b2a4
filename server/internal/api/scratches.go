package api

import (
	"context"

	"twofoil/server/internal/store"
)

func (h *handlers) ListCountryStates(ctx context.Context, _ ListCountryStatesRequestObject) (ListCountryStatesResponseObject, error) {
	caller := getCaller(ctx)
	states, err := h.Store.ListCountryStates(ctx, caller)
	return ListCountryStates200JSONResponse{
		CoupleID: toNullable(caller.ActiveCoupleID),
		States:   convertSlice(states, func(state store.CountryState) CountryState { return CountryState(toCountryState(state, caller)) }),
	}, err
}

func (h *handlers) MarkCountriesCelebrated(ctx context.Context, request MarkCountriesCelebratedRequestObject) (MarkCountriesCelebratedResponseObject, error) {
	caller := getCaller(ctx)
	if err := caller.CheckCouple(request.Body.CoupleID); err != nil {
		return nil, err
	}
	return MarkCountriesCelebrated204Response{}, h.Store.MarkCountriesCelebrated(ctx, caller, request.Body.Iso2S)
}

func (h *handlers) PutScratch(ctx context.Context, request PutScratchRequestObject) (PutScratchResponseObject, error) {
	caller := getCaller(ctx)
	if err := caller.CheckCouple(request.Body.CoupleID); err != nil {
		return nil, err
	}
	state, err := h.Store.PutScratch(ctx, caller, request.Iso2, request.Body.Progress, getOrZero(request.Body.Revision))
	return PutScratch200JSONResponse{toCountryState(state, caller)}, err
}

func (h *handlers) DeleteScratch(ctx context.Context, request DeleteScratchRequestObject) (DeleteScratchResponseObject, error) {
	caller := getCaller(ctx)
	state, err := h.Store.DeleteScratch(ctx, caller, request.Iso2)
	return DeleteScratch200JSONResponse{toCountryState(state, caller)}, err
}

func (h *handlers) AskPartner(ctx context.Context, request AskPartnerRequestObject) (AskPartnerResponseObject, error) {
	caller := getCaller(ctx)
	state, err := h.Store.AskPartner(ctx, caller, request.Iso2)
	return AskPartner200JSONResponse{toCountryState(state, caller)}, err
}

func toCountryState(state store.CountryState, caller store.Caller) CountryStateJSONResponse {
	return CountryStateJSONResponse{
		Iso2:              state.Iso2,
		State:             getStateName(state, caller),
		OpenedAt:          toNullable(state.GetOpenedAt()),
		Revision:          state.Revision,
		MyProgress:        state.MyProgress,
		MyFinishedAt:      toNullable(state.MyFinishedAt),
		PartnerProgress:   state.PartnerProgress,
		PartnerFinishedAt: toNullable(state.PartnerFinishedAt),
		NextAskAt:         toNullable(state.GetNextAskAt()),
		IsCelebrated:      state.IsCelebrated,
	}
}

func getStateName(state store.CountryState, caller store.Caller) CountryStateState {
	hasAFinished, hasBFinished := state.MyFinishedAt != nil, state.PartnerFinishedAt != nil
	if !caller.IsMemberA {
		hasAFinished, hasBFinished = hasBFinished, hasAFinished
	}
	switch {
	case hasAFinished && hasBFinished:
		return CountryStateStateOpen
	case hasAFinished:
		return CountryStateStateHalfA
	case hasBFinished:
		return CountryStateStateHalfB
	default:
		return CountryStateStateLocked
	}
}
