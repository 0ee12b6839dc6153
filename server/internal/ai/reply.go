package ai

import (
	"encoding/json"
	"fmt"

	"mealjot/server/internal/estimate"
)

// replyItem has pointers so that a missing nutrient is an error instead of zero.
type replyItem struct {
	Name        string   `json:"name"`
	PortionText string   `json:"portionText"`
	Grams       *float64 `json:"grams"`
	Kcal        *float64 `json:"kcal"`
	ProteinG    *float64 `json:"proteinG"`
	CarbsG      *float64 `json:"carbsG"`
	FatG        *float64 `json:"fatG"`
}

// parseReply decodes content that should match reply.schema.json; some services do not enforce it.
func parseReply(content string) ([]estimate.Item, error) {
	var reply struct {
		Items []replyItem `json:"items"`
	}
	if err := json.Unmarshal([]byte(content), &reply); err != nil {
		return nil, fmt.Errorf("decode reply: %w", err)
	}
	items := make([]estimate.Item, len(reply.Items))
	for index, item := range reply.Items {
		if item.Kcal == nil || item.ProteinG == nil || item.CarbsG == nil || item.FatG == nil {
			return nil, fmt.Errorf("decode reply: items[%d] lacks kcal, proteinG, carbsG or fatG", index)
		}
		items[index] = estimate.Item{
			Name:        item.Name,
			PortionText: item.PortionText,
			Grams:       item.Grams,
			Kcal:        *item.Kcal,
			ProteinG:    *item.ProteinG,
			CarbsG:      *item.CarbsG,
			FatG:        *item.FatG,
		}
	}
	return items, nil
}
