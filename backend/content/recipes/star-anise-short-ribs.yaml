title: Short Ribs with Ginger and Star Anise
author: gentle-plate
description: A rich, fragrant braise for people who thought they had to give those up. Well-browned beef and plenty of ginger give it depth, and the daikon soaks up the juices.
courses: [main]
seasons: [autumn, winter]
tags: braised beef, beef stew, casserole, Vietnamese, Asian, slow cooked, slow cooker, crockpot, pressure cooker, Instant Pot, one pot, make ahead, dinner party, comfort food
prep: 20
cook: 210
serves: 4
sizes: [2, 3, 4, 5, 6, 8]
freezable: true
portable: false
serveWith: [sesame-spinach, green-salad, mashed-potatoes]
cooker: Brown the ribs and ginger, and use half the water. Slow-cook with the vegetables on low for 8 hours. Or pressure-cook on high for 45 minutes, release naturally, then simmer the vegetables in the open pot until tender. A small batch may need topping up to your pressure cooker's minimum.
leftBehind:
  fat from beef short ribs: half
  fresh ginger: all
ingredients:
  - 3 lb beef short ribs, on the bone
  - ½ tsp sea salt
  - 2 tsp avocado oil
  - 2 oz fresh ginger, sliced into coins
  - 3 cups water
  - 4 tsp fish sauce
  - 2 star anise
  - 1 cinnamon stick
  - 1 lb carrots, peeled and cut into 1½-inch chunks
  - 8 oz daikon, peeled and cut into 1-inch chunks
  - 4 tsp lime juice
  - ½ cup scallion greens, thinly sliced
steps:
  - Heat the oven to 325°F. Dry the ribs and sprinkle them with the salt.
  - Heat the oil in a Dutch oven over medium-high heat and brown the ribs on every meaty side, about 15 minutes in all. Take your time, since most of the flavor begins here.
  - Lift out the ribs and pour off all but a film of the fat. Add the ginger and let it color for 2 minutes, then return the ribs with the water, fish sauce, star anise and cinnamon stick.
  - Bring to a simmer, cover and braise in the oven for 2 hours.
  - Tuck in the carrots and daikon, cover and cook for 1 hour more, until the meat is leaving the bones.
  - Discard the ginger and whole spices, and skim the surface well, as a lot of fat can trouble a sensitive stomach. If the juices are thin, boil them for 5 minutes.
  - Stir in the lime juice and scatter with the scallion greens.
keeping: You can keep it for 4 days in the fridge or 3 months in the freezer. Once it is cold, the last of the fat lifts off easily.
