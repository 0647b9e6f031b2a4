package api

import (
	"context"
	"strings"

	"twofoil/server/internal/apperror"
	"twofoil/server/internal/store"
)

func (h *handlers) ListComments(ctx context.Context, request ListCommentsRequestObject) (ListCommentsResponseObject, error) {
	comments, err := h.Store.ListComments(ctx, getCaller(ctx), request.Params.MemoryID)
	return ListComments200JSONResponse{Comments: convertSlice(comments, toComment)}, err
}

func (h *handlers) CreateComment(ctx context.Context, request CreateCommentRequestObject) (CreateCommentResponseObject, error) {
	text := strings.TrimSpace(request.Body.Text)
	if text == "" {
		return nil, apperror.New(apperror.InvalidRequest, "text: must not be blank")
	}
	comment, err := h.Store.CreateComment(ctx, getCaller(ctx), store.Comment{ID: request.Body.ID, MemoryID: request.Body.MemoryID, Text: text})
	return CreateComment201JSONResponse(toComment(comment)), err
}

func (h *handlers) DeleteComment(ctx context.Context, request DeleteCommentRequestObject) (DeleteCommentResponseObject, error) {
	return DeleteComment204Response{}, h.Store.DeleteComment(ctx, getCaller(ctx), request.ID)
}

func toComment(comment store.Comment) Comment {
	return Comment{ID: comment.ID, MemoryID: comment.MemoryID, AuthorID: comment.AuthorID, Text: comment.Text, CreatedAt: comment.CreatedAt}
}
