title: Creamy Coleslaw
author: arrowroot-kitchen
description: The cold, crunchy one that belongs beside ribs and burgers. With a bag of shredded cabbage and our homemade mayonnaise in the fridge, it is hardly any work.
courses: [side]
seasons: [any]
tags: slaw, cole slaw, cabbage salad, basics, American, barbecue, BBQ, cookout, picnic, potluck, no cook, kids, vegetarian
prep: 8
cook: 0
wait: 5
serves: 4
sizes: [1, 2, 3, 4, 5, 6, 8]
freezable: false
portable: false
makes: [coleslaw]
ingredients:
  - 14 oz coleslaw mix
  - ¼ tsp sea salt
  - 4 tsp apple cider vinegar
  - 6 tbsp homemade mayonnaise
  - 2 tsp Dijon mustard
  - ¼ tsp black pepper
  - 2 scallions, thinly sliced
steps:
  - Put the coleslaw mix in a large bowl with the salt and vinegar. Scrunch it in your hands a dozen times, until it looks wet and has sunk a little.
  - Stir the mayonnaise, mustard and pepper together, then fold them through with the scallions.
  - Leave for 5 minutes and toss again. It looks dry at first, and loosens as it stands.
keeping: Keeps 2 days in the fridge, if the mayonnaise was fresh. Do not leave it out for more than an hour on a hot day.
