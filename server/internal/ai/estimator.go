package ai

import (
	"context"
	_ "embed"
	"encoding/base64"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/openai/openai-go/v3"

	"mealjot/server/internal/estimate"
)

// maxCompletionTokens leaves room for reasoning tokens, which count toward the limit.
const maxCompletionTokens = 8192

var (
	//go:embed prompt.txt
	systemPrompt string
	// The schema's property order makes the model state a portion before its nutrients.
	//go:embed reply.schema.json
	replySchema []byte
)

// Estimator implements estimate.Estimator with the chat completions route.
type Estimator struct {
	completions openai.ChatCompletionService
	model       string
}

// NewEstimator returns an Estimator for config.Model, which must accept images and JSON schemas.
func NewEstimator(config Config) *Estimator {
	return &Estimator{
		completions: openai.NewChatCompletionService(buildOptions(config)...),
		model:       config.Model,
	}
}

// Estimate asks the model for the items in input. It runs until ctx ends.
func (e *Estimator) Estimate(ctx context.Context, input estimate.Input) ([]estimate.Item, error) {
	userMessage, err := buildUserMessage(input)
	if err != nil {
		return nil, err
	}
	completion, err := e.completions.New(ctx, openai.ChatCompletionNewParams{
		Model:               e.model,
		Messages:            []openai.ChatCompletionMessageParamUnion{openai.SystemMessage(systemPrompt), userMessage},
		MaxCompletionTokens: openai.Int(maxCompletionTokens),
		Store:               openai.Bool(false),
		ResponseFormat: openai.ChatCompletionNewParamsResponseFormatUnion{
			OfJSONSchema: &openai.ResponseFormatJSONSchemaParam{
				JSONSchema: openai.ResponseFormatJSONSchemaJSONSchemaParam{
					Name:   "meal_estimate",
					Strict: openai.Bool(true),
					Schema: json.RawMessage(replySchema),
				},
			},
		},
	})
	if err != nil {
		return nil, fmt.Errorf("create chat completion: %w", err)
	}
	content, err := extractContent(completion)
	if err != nil {
		return nil, err
	}
	return parseReply(content)
}

// buildUserMessage encodes the meal as JSON, so that its text cannot end the quoted description.
func buildUserMessage(input estimate.Input) (openai.ChatCompletionMessageParamUnion, error) {
	meal, err := json.Marshal(map[string]string{"mealType": input.MealType, "description": input.Text})
	if err != nil {
		return openai.ChatCompletionMessageParamUnion{}, fmt.Errorf("encode meal: %w", err)
	}
	parts := []openai.ChatCompletionContentPartUnionParam{openai.TextContentPart(string(meal))}
	if len(input.Photo) > 0 {
		parts = append(parts, openai.ImageContentPart(openai.ChatCompletionContentPartImageImageURLParam{
			URL: "data:image/jpeg;base64," + base64.StdEncoding.EncodeToString(input.Photo),
		}))
	}
	return openai.UserMessage(parts), nil
}

// extractContent detects the failures that arrive with HTTP status 200.
func extractContent(completion *openai.ChatCompletion) (string, error) {
	if completion == nil || len(completion.Choices) == 0 {
		return "", errors.New("completion has no choices")
	}
	choice := completion.Choices[0]
	switch {
	case choice.Message.Refusal != "":
		return "", errors.New("completion is a refusal")
	case choice.FinishReason == "length", choice.FinishReason == "content_filter":
		return "", fmt.Errorf("completion has finish_reason %q", choice.FinishReason)
	case choice.Message.Content == "":
		return "", errors.New("completion has no content")
	}
	return choice.Message.Content, nil
}
