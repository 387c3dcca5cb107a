title: Spinach and Chive Omelet
author: gentle-plate
description: Soft, pale and easy to eat at any hour. Chives give the eggs a mild savor, and the spinach inside needs only nutmeg and a little lemon zest.
courses: [breakfast]
seasons: [spring]
tags: omelette, French, meatless, veggie, brunch, light lunch, easy, vegetarian
prep: 8
cook: 9
serves: 2
sizes: [1, 2, 3, 4]
pansForEverySize: true
serving: 1 omelet
freezable: false
portable: false
ingredients:
  - 6 large eggs
  - ½ bunch chives, finely snipped
  - ½ tsp sea salt, divided
  - 2 tbsp olive oil, divided
  - 4 oz baby spinach
  - ⅛ tsp ground nutmeg
  - 1 lemon, for a little zest
  - black pepper, to taste
steps:
  - Beat the eggs with most of the chives and most of the salt until no streaks remain.
  - Warm a third of the oil in a 10-inch nonstick or well-seasoned skillet over medium heat. Wilt the spinach with the nutmeg and remaining salt, 1 to 2 minutes.
  - Press the spinach dry in a sieve and grate a little lemon zest over it. Wipe out the skillet.
  - Make one omelet per serving. Film the skillet with more of the oil, pour in a share of the eggs and stir briskly for 30 seconds, until small curds form, then spread them level.
  - Lay a share of the spinach down the middle, cover and cook over low heat for 1 to 2 minutes, until the top is just set and nothing runs.
  - Fold both sides over the filling and roll the omelet onto a plate. A tear will not show once it is seam side down. Finish with pepper and the last of the chives.
leftBehind: nothing
