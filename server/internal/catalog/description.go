package catalog

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"
)

// maxNameLength matches the Name schema in openapi.yaml.
const maxNameLength = 80

var (
	// categoryHeads are USDA group labels that precede the food, as in "Fish, salmon".
	categoryHeads = []string{
		"alcoholic beverage", "alcoholic beverages", "beverage", "beverages", "candies", "cereals",
		"cereals ready-to-eat", "crustaceans", "desserts", "fast food", "fast foods", "fish",
		"frozen novelties", "game meat", "leavening agents", "melons", "mollusks", "nuts",
		"seeds", "side dishes", "snack", "snacks", "spices", "usda commodity",
	}
	// invertedHeads read better after their first qualifier: "Cheese, brick" is "Brick cheese".
	invertedHeads = NewWordSet("beans bread cake cheese cookies crackers gravy muffins oil pie sauce soup vinegar")

	remarkPattern    = regexp.MustCompile(`(?i)\s*\((includes?|may|with|without) [^)]*\)?`)
	upperCasePattern = regexp.MustCompile(`\b(Mc)?[A-Z][A-Z']{2,}`)
	// noiseSegmentPattern matches qualifiers that do not help users to choose between foods.
	noiseSegmentPattern = regexp.MustCompile(`(?i)^(all (grades|varieties|types|classes|areas|commercial varieties)|` +
		`broilers? or fryers|(un)?enriched|commercial(ly prepared)?|mixed species|mature seeds|drained( solids)?|` +
		`with(out)? (added )?salt( added)?|(dry|moist) heat|trimmed to .*|with(out)? added (vitamin|ascorbic).*|` +
		`variety meats and by-products|domestic(ated)?|imported|fluid|ready-to-(serve|eat|drink)|year round average|` +
		`composite of trimmed retail cuts|separable lean and fat|solids and liquids?|choice|select|nfs)$`)
)

// splitDescription returns the comma-separated segments of a USDA description, without its
// category label. The first segment names the food.
func splitDescription(description string) []string {
	segments := strings.Split(description, ",")
	// The second segment of a restaurant row is the cuisine.
	if len(segments) > 2 && segments[0] == "Restaurant" {
		return segments[2:]
	}
	if len(segments) > 1 && slices.Contains(categoryHeads, strings.ToLower(segments[0])) {
		return segments[1:]
	}
	return segments
}

// formatDescription turns a USDA description into a readable name of at most maxNameLength bytes.
func formatDescription(description string) string {
	description = remarkPattern.ReplaceAllString(description, "")
	description = strings.ReplaceAll(description, "separable lean only", "lean")
	description = upperCasePattern.ReplaceAllStringFunc(description, convertToTitleCase)

	var segments []string
	for index, segment := range splitDescription(description) {
		segment = strings.Join(strings.Fields(segment), " ")
		if segment != "" && (index == 0 || !noiseSegmentPattern.MatchString(segment)) {
			segments = append(segments, segment)
		}
	}
	if head := strings.ToLower(segments[0]); len(segments) > 1 && invertedHeads[head] && isPlainQualifier(segments[1], head) {
		segments = slices.Replace(segments, 0, 2, segments[1]+" "+head)
	}
	return CapitalizeText(truncateName(strings.Join(segments, ", ")))
}

// isPlainQualifier reports whether "qualifier head" reads as a name, unlike "cornbread bread".
func isPlainQualifier(qualifier, head string) bool {
	return !strings.Contains(qualifier, "(") && !strings.Contains(strings.ToLower(qualifier), strings.TrimSuffix(head, "s"))
}

func convertToTitleCase(word string) string {
	prefixLength := 1
	if strings.HasPrefix(word, "Mc") {
		prefixLength = len("McD")
	}
	return word[:prefixLength] + strings.ToLower(word[prefixLength:])
}

// truncateName drops trailing segments, or words if one segment is too long.
func truncateName(name string) string {
	if len(name) <= maxNameLength {
		return name
	}
	name = name[:maxNameLength+1]
	if index := strings.LastIndex(name, " ("); index > strings.LastIndex(name, ")") {
		return strings.TrimSuffix(name[:index], ",")
	}
	if index := strings.LastIndex(name, ","); index > 0 {
		return name[:index]
	}
	return name[:strings.LastIndex(name, " ")]
}

// CapitalizeText returns text with its first letter in upper case.
func CapitalizeText(text string) string {
	first, size := utf8.DecodeRuneInString(text)
	if size == 0 {
		return text
	}
	return string(unicode.ToUpper(first)) + text[size:]
}
