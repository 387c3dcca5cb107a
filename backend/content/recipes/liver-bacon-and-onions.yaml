title: Liver with Bacon and Slow Onions
author: slow-hearth
description: An old supper, and a fine one when the patience is spent in the right place. The onions are given more than half an hour and the liver only five minutes, so that it comes out tender and mild beneath crisp bacon and a sweet-sharp sage sauce.
courses: [main]
seasons: [autumn, winter]
tags: calves' liver, offal, organ meat, gravy, pan fried, British
prep: 15
cook: 60
serves: 4
sizes: [1, 2, 3, 4, 5, 6, 8]
freezable: false
portable: false
ingredients:
  - 1 lb calf's liver
  - 6 slices bacon
  - 3 yellow onions, thinly sliced
  - ¾ tsp sea salt, divided
  - 2 sprigs fresh sage, leaves shredded
  - 1 cup beef bone broth, unsalted
  - 1 tbsp apple cider vinegar
  - 3 tbsp cassava flour
  - ½ tsp black pepper
  - 2 tbsp ghee -> 2 tbsp lard -> 2 tbsp beef tallow -> 2 tbsp avocado oil -> 2 tbsp butter
steps:
  - Fry the bacon in a 12-inch skillet over medium heat until crisp, about 8 minutes. Lift it out and leave the drippings.
  - Add the onions and half the salt. Cover and cook over medium-low heat for 10 minutes, then uncover and cook for 25 more, stirring often, until soft and amber.
  - Meanwhile, peel any membrane from the liver, snip out the tubes and cut it into slices ½ inch thick. Mix the cassava flour, pepper and remaining salt on a plate.
  - Add the sage, broth and vinegar to the onions and boil for about 4 minutes, until saucy. Scrape into a bowl, cover, and wipe the skillet clean.
  - Pat the liver dry, turn it in the cassava flour and shake off the excess. Heat the ghee in the skillet over medium-high heat until it {shimmers|butter=foams}.
  - Fry the liver in uncrowded batches for 2 to 3 minutes a side. Take it out the moment it reaches 160°F, as it toughens quickly after that.
  - Serve right away on warm plates, with the onions spooned over and the bacon on top.
keeping: The onions may be made 3 days ahead and will wait in the fridge. The liver will not, so fry it when everyone is at the table.
leftBehind:
  cassava flour: 1/3
serveWith: [mashed-potatoes, parsnip-mash, dill-carrots]
