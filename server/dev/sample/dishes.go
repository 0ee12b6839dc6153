package sample

import "mealjot/server/internal/openapi"

type food struct {
	name, portionText                   string
	grams, kcal, proteinG, carbsG, fatG float64
}

type dish struct {
	sourceText string
	// favoriteName is empty unless the dish is a favorite.
	favoriteName string
	foods        []food
}

// mealSlot is a time of day and the dishes eaten then, the most frequent first.
type mealSlot struct {
	mealType openapi.MealType
	hour     int
	dishes   []dish
}

// The nutrient values are model-labelled approximations.
var mealSlots = []mealSlot{
	{openapi.MealTypeBreakfast, 7, []dish{
		{"greek yogurt with blueberries and granola, and a latte", "Usual breakfast", []food{
			{"Greek yogurt", "1 cup", 245, 179, 24.4, 9.7, 4.7},
			{"Blueberries", "0.5 cup", 74, 42, 0.5, 10.7, 0.2},
			{"Granola", "0.5 cup", 50, 224, 5.5, 32, 8.5},
			{"Latte", "1 cup", 240, 103, 6.7, 10.5, 3.8},
		}},
		{"two scrambled eggs, toast and orange juice", "", []food{
			{"Scrambled eggs", "2 large", 122, 182, 12.2, 2, 13.4},
			{"Whole wheat toast", "2 slices", 64, 161, 8, 27.3, 2.2},
			{"Orange juice", "1 cup", 248, 112, 1.7, 25.8, 0.5},
		}},
		{"oatmeal with a banana and peanut butter", "Banana oatmeal", []food{
			{"Oatmeal", "1.5 cups", 351, 249, 8.9, 42.1, 5.3},
			{"Banana", "1 medium", 118, 105, 1.3, 27, 0.4},
			{"Peanut butter", "1 tbsp", 16, 96, 3.6, 3.6, 8.2},
		}},
		{"avocado toast with a poached egg and a latte", "", []food{
			{"Whole wheat toast", "2 slices", 64, 161, 8, 27.3, 2.2},
			{"Avocado", "0.5 fruit", 68, 114, 1.3, 5.9, 10.5},
			{"Poached egg", "1 large", 50, 72, 6.3, 0.4, 4.7},
			{"Latte", "1 cup", 240, 103, 6.7, 10.5, 3.8},
		}},
		{"pancakes with maple syrup and strawberries", "", []food{
			{"Pancakes", "3 medium", 150, 340, 9.6, 42.5, 14.6},
			{"Maple syrup", "2 tbsp", 40, 104, 0, 26.8, 0},
			{"Strawberries", "1 cup", 152, 49, 1, 11.7, 0.5},
		}},
	}},
	{openapi.MealTypeLunch, 12, []dish{
		{"grilled chicken with brown rice and broccoli", "Chicken and rice bowl", []food{
			{"Grilled chicken breast", "1 fillet", 150, 248, 46.5, 0, 5.4},
			{"Brown rice", "1 cup", 202, 248, 5.5, 51.7, 2},
			{"Broccoli", "1 cup", 156, 55, 3.7, 11.2, 0.6},
			{"Olive oil", "1 tbsp", 14, 119, 0, 0, 13.5},
		}},
		{"turkey sandwich and an apple", "Desk lunch", []food{
			{"Turkey sandwich", "1 sandwich", 230, 455, 31, 44, 17},
			{"Apple", "1 medium", 182, 95, 0.5, 25.1, 0.3},
		}},
		{"lentil soup with feta and a slice of sourdough", "", []food{
			{"Lentil soup", "2 cups", 496, 322, 20, 50, 5.5},
			{"Feta", "30 g", 30, 80, 4.3, 1.2, 6.4},
			{"Sourdough bread", "1 slice", 64, 174, 6.9, 33.2, 1.5},
		}},
		{"tuna poke bowl with edamame", "", []food{
			{"Tuna poke bowl", "1 bowl", 420, 560, 36, 66, 16},
			{"Edamame", "0.5 cup", 78, 94, 9.3, 6.9, 4},
		}},
		{"chicken caesar salad and some bread", "", []food{
			{"Chicken Caesar salad", "1 bowl", 320, 490, 39, 16, 30},
			{"Sourdough bread", "1 slice", 64, 174, 6.9, 33.2, 1.5},
		}},
		{"falafel wrap with hummus", "", []food{
			{"Falafel wrap", "1 wrap", 260, 540, 17, 66, 23},
			{"Hummus", "2 tbsp", 30, 71, 2.3, 4.5, 5.3},
		}},
	}},
	{openapi.MealTypeSnack, 15, []dish{
		{"an apple and a handful of almonds", "Apple and almonds", []food{
			{"Apple", "1 medium", 182, 95, 0.5, 25.1, 0.3},
			{"Almonds", "1 handful", 28, 164, 6, 6.1, 14.2},
		}},
		{"cottage cheese with strawberries", "", []food{
			{"Cottage cheese", "1 cup", 226, 183, 23.6, 10.8, 5.1},
			{"Strawberries", "1 cup", 152, 49, 1, 11.7, 0.5},
		}},
		{"carrot sticks and hummus", "", []food{
			{"Carrot sticks", "1 cup", 122, 50, 1.1, 11.7, 0.3},
			{"Hummus", "2 tbsp", 30, 71, 2.3, 4.5, 5.3},
		}},
		{"a latte and two squares of dark chocolate", "", []food{
			{"Latte", "1 cup", 240, 103, 6.7, 10.5, 3.8},
			{"Dark chocolate", "2 squares", 20, 120, 1.6, 9.2, 8.5},
		}},
	}},
	{openapi.MealTypeDinner, 19, []dish{
		{"baked salmon, roasted potatoes and asparagus", "Salmon dinner", []food{
			{"Baked salmon", "1 fillet", 170, 350, 37.6, 0, 21},
			{"Roasted potatoes", "1.5 cups", 220, 277, 5.5, 44, 9},
			{"Asparagus", "6 spears", 90, 20, 2.2, 3.7, 0.2},
		}},
		{"spaghetti bolognese with parmesan", "", []food{
			{"Spaghetti", "1.5 cups", 210, 332, 12.2, 64.8, 2},
			{"Bolognese sauce", "1 cup", 240, 290, 22, 16, 15},
			{"Parmesan", "2 tbsp", 10, 42, 2.8, 1.4, 2.8},
		}},
		{"chicken curry with basmati rice", "", []food{
			{"Chicken curry", "1.5 cups", 350, 420, 34, 17, 24},
			{"Basmati rice", "1 cup", 158, 205, 4.3, 44.5, 0.4},
		}},
		{"tofu stir-fry with brown rice", "", []food{
			{"Tofu stir-fry", "2 cups", 340, 390, 25, 24, 22},
			{"Brown rice", "1 cup", 202, 248, 5.5, 51.7, 2},
		}},
		{"three beef tacos with guacamole", "", []food{
			{"Beef tacos", "3 tacos", 300, 610, 33, 54, 29},
			{"Guacamole", "2 tbsp", 30, 47, 0.6, 2.6, 4.3},
		}},
		{"three slices of margherita pizza and a salad", "", []food{
			{"Margherita pizza", "3 slices", 300, 720, 30, 90, 26},
			{"Green salad with vinaigrette", "1 bowl", 120, 95, 1.5, 5, 8},
		}},
		{"beef phở and two summer rolls", "", []food{
			{"Beef phở", "1 large bowl", 700, 520, 36, 68, 11},
			{"Summer rolls", "2 rolls", 140, 170, 8, 28, 3},
		}},
	}},
}
