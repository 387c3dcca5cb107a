title: Beef and Bok Choy Stir-Fry
author: gentle-plate
description: A stir-fry for anyone who has had to give them up. There is no ~soy or garlic~ here. Ginger, orange and black pepper make the glossy sauce, and a thin coat of arrowroot keeps the beef silky.
courses: [main]
seasons: [any]
tags: stirfry, stir fried, ginger beef, pepper steak, vegetables, Chinese, Asian, wok, takeout, takeaway, weeknight, midweek
prep: 25
cook: 12
serves: 4
sizes: [1, 2, 3, 4, 5, 6, 8]
freezable: false
portable: true
ingredients:
  - 1 ¼ lb flank steak
  - 2 tbsp fish sauce, divided
  - 4 tsp arrowroot starch, divided
  - 1 orange, juiced
  - ¼ cup water
  - 2 tsp toasted sesame oil
  - ¾ tsp black pepper, coarsely ground
  - 8 oz bok choy
  - 3 tbsp avocado oil, divided
  - 10 oz carrots, thinly sliced on the diagonal
  - 1 oz fresh ginger, cut into fine matchsticks
  - 1 cup scallion greens, cut into short lengths
steps:
  - Slice the steak against the grain, ¼ inch thick. Toss it with half the fish sauce and half the arrowroot.
  - For the sauce, stir the orange juice, water, sesame oil and pepper with the remaining fish sauce and arrowroot. Cut the bok choy into 1-inch pieces, keeping stems and leaves apart. With everything in reach of the stove, the rest is easy.
  - Heat two-thirds of the avocado oil in a wok or 12-inch skillet over high heat. Sear the steak in uncrowded batches for about 1 minute a side, until browned with no red showing, and move it to a plate.
  - Add the remaining avocado oil and stir-fry the carrots for 2 minutes. Add the ginger and bok choy stems and toss for 1 to 2 minutes, until crisp-tender.
  - Return the steak with the bok choy leaves and scallion greens. Stir the sauce, pour it in and toss for about 30 seconds. Take it off the heat as soon as it turns glossy, since long boiling thins it again.
keeping: You can keep it for 3 days in the fridge. A moment in a hot pan is all it needs. If you take it with you, add an ice pack.
serveWith: [sesame-spinach, cilantro-lime-cauliflower-rice, smashed-cucumbers]
