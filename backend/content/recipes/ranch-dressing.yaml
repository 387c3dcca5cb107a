title: Herb Ranch Dressing
author: arrowroot-kitchen
description: Cool, tangy and flecked with three fresh herbs, blended in the jar you store it in. It pours when just made and thickens to a dip in the fridge.
courses: [condiment]
seasons: [spring, summer]
tags: salad dressing, ranch dip, dipping sauce, creamy, American, no cook, kids, kid-friendly, vegetarian
prep: 18
cook: 0
serves: 16
sizes: [8, 16, 24]
serving: 2 tbsp
freezable: false
portable: false
cautions: [raw egg]
makes: [ranch]
ingredients:
  - 2 egg yolks, pasteurized, at room temperature
  - 2 tbsp apple cider vinegar
  - 1 tsp onion powder
  - ½ tsp garlic powder
  - 1 tsp sea salt
  - 1 cup avocado oil
  - 1 tbsp lemon juice
  - ½ cup coconut milk, stirred smooth
  - 2 tbsp chives, finely snipped
  - 2 tbsp fresh dill, finely chopped
  - 2 tbsp parsley, finely chopped
  - ½ tsp black pepper
steps:
  - Put the yolks in a tall jar just wider than the head of an immersion blender. Add the vinegar, onion powder, garlic powder and salt. The smallest batch would sit below the blades, so start that one in a bowl.
  - In a bowl, whisk in the oil by drops until it thickens, then in a thin stream. In the jar, simply pour it all on top and let it settle. Hold the blender flat on the bottom and run it until the lower half is thick and pale, about 20 seconds, then draw it slowly upward.
  - With a spoon, stir in the lemon juice, then the coconut milk a little at a time until the dressing pours thickly.
  - Stir in the chives, dill, parsley and pepper. Use right away, or cover and refrigerate.
keeping: Keeps 4 days in the fridge. Loosen with a spoonful of water to make it pour again.
