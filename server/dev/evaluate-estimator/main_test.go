package main

import (
	"encoding/json"
	"errors"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"mealjot/server/internal/catalog"
)

const sugarRow = `{"description":"100 g sugar","kcal":400,"proteinG":0,"carbsG":90,"fatG":1}`

func evaluateContent(t *testing.T, content string, environment map[string]string) (string, error) {
	t.Helper()
	path := filepath.Join(t.TempDir(), "meals.jsonl")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	var output strings.Builder
	err := runEvaluation(t.Context(), []string{path}, environment, false, &output)
	return output.String(), err
}

func createResult(expectedKcal, actualKcal float64) result {
	return result{labelledMeal: labelledMeal{expected: catalog.Nutrients{Kcal: expectedKcal}}, actual: catalog.Nutrients{Kcal: actualKcal}}
}

func TestEvaluationUsesTheStandInByDefault(t *testing.T) {
	expected := `Meals: 1
Failed estimates: 0
Mean absolute error: 13.0 kcal, 0.0 g protein, 10.0 g carbs, 1.0 g fat
Median relative kcal error: 3.2%
Within 25% of kcal: 100.0%
Within 7.5 g of carbs: 0.0%
`

	actual, err := evaluateContent(t, "\uFEFF"+sugarRow+"\r\n\r\n", map[string]string{})

	require.NoError(t, err)
	require.Equal(t, expected, actual)
}

func TestEvaluationUsesTheConfiguredService(t *testing.T) {
	const content = `{"items":[{"name":"Sugar","portionText":"100 g","grams":100,"kcal":300,"proteinG":0,"carbsG":90,"fatG":1}]}`
	service := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Content-Type", "application/json")
		choice := map[string]any{"finish_reason": "stop", "message": map[string]string{"content": content}}
		_ = json.NewEncoder(writer).Encode(map[string]any{"choices": []any{choice}})
	}))
	t.Cleanup(service.Close)

	actual, err := evaluateContent(t, sugarRow, map[string]string{"AI_URL": service.URL, "AI_MODEL": "test-model"})

	require.NoError(t, err)
	require.Contains(t, actual, "Mean absolute error: 100.0 kcal")
}

func TestEvaluationNamesTheInvalidRow(t *testing.T) {
	for expected, content := range map[string]string{
		"has no rows":                       "\n",
		":2: invalid character":             sugarRow + "\nsugar",
		":1: description is missing":        `{"kcal":1,"proteinG":0,"carbsG":0,"fatG":0}`,
		":1: carbsG is missing or negative": `{"description":"egg","kcal":1,"proteinG":0,"fatG":0}`,
		":1: kcal is missing or negative":   `{"description":"egg","kcal":-1,"proteinG":0,"carbsG":0,"fatG":0}`,
	} {
		t.Run(expected, func(t *testing.T) {
			_, err := evaluateContent(t, content, map[string]string{})

			require.ErrorContains(t, err, expected)
		})
	}
}

func TestMedianLeavesOutMealsWithoutEnergy(t *testing.T) {
	actual := summarizeResults([]result{createResult(100, 110), createResult(100, 70), createResult(0, 5)})

	require.InDelta(t, 0.2, actual.medianKcalErrorRatio, 1e-9)
}

func TestFailedEstimateIsNeverWithinTolerance(t *testing.T) {
	failure := errors.New("timeout")

	actual := summarizeResults([]result{{labelledMeal: labelledMeal{expected: catalog.Nutrients{Kcal: 80, CarbsG: 1}}, err: failure}})

	expected := summary{
		mealCount: 1, failureCount: 1, firstFailure: failure,
		meanAbsoluteError: catalog.Nutrients{Kcal: 80, CarbsG: 1}, medianKcalErrorRatio: 1,
	}
	require.Equal(t, expected, actual)
}
