title: Deviled Eggs
author: arrowroot-kitchen
description: The filling is beaten smooth with mustard, vinegar and oil right in the bowl. Steaming the eggs helps the shells slip off cleanly.
courses: [snack]
seasons: [spring, summer]
tags: devilled eggs, stuffed eggs, hard boiled eggs, appetizer, starter, canapés, finger food, party, picnic, potluck, Easter, vegetarian
prep: 20
cook: 15
wait: 10
serves: 6
sizes: [3, 6, 9, 12]
serving: 2 halves
freezable: false
portable: true
ingredients:
  - 6 large eggs, cold
  - 2 tsp Dijon mustard
  - 1 ½ tsp apple cider vinegar
  - ¼ tsp sea salt
  - 3 tbsp avocado oil
  - ¼ tsp smoked paprika
  - 1 tbsp chives, finely snipped
steps:
  - Bring ½ inch of water to a boil in a saucepan. Lower in the eggs, cover and steam over medium heat for 12 minutes.
  - Move the eggs to an ice bath for 10 minutes. Crack them all over and peel, starting at the wide end.
  - Halve the eggs lengthwise, wiping the knife between cuts. Ease out the yolks and press them through a sieve into a bowl.
  - Stir in the mustard, vinegar and salt, then beat in the oil a little at a time. Loosen with a small spoonful or two of water, until the filling is smooth and holds a soft peak.
  - Spoon or pipe the filling into the hollows. Dust with the paprika and top with the chives.
keeping: Keeps 2 days, covered, in the fridge. To pack them, press the halves together in pairs and keep them cold.
leftBehind: nothing
