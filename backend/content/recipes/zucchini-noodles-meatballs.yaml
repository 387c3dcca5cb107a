title: Zucchini Noodles with Meatballs
author: small-forks
description: Little soft meatballs, a sauce with no lumps, and green curls cut short enough for a beginner's fork. There is a carrot hiding in the meat, and children like to turn the handle of the spiralizer.
courses: [main]
seasons: [summer, autumn]
tags: zoodles, courgetti, spaghetti and meatballs, pasta, marinara, tomato sauce, spiralized, Italian, kids, kid-friendly, children, family
prep: 25
cook: 30
serves: 4
sizes: [2, 3, 4, 5, 6, 8]
serving: 6 meatballs with zucchini and sauce
freezable: true
portable: false
makes: [meatballs]
ingredients:
  - 1 lb ground beef
  - 1 carrot, finely grated
  - 2 tbsp arrowroot starch
  - 1 tsp dried oregano
  - 1 tsp onion powder
  - 1 tsp sea salt, divided
  - 2 tbsp olive oil, divided
  - 2 cloves garlic, minced
  - 24 oz tomato purée, the pourable kind sold as passata
  - 2 sprigs fresh basil
  - 4 zucchini, medium
steps:
  - Mix the beef, carrot, arrowroot, oregano, onion powder and half the salt with your hands, just until it holds together. Roll 6 meatballs per serving, each about 1 ¼ inches across.
  - Heat half the oil in a deep 12-inch skillet over medium heat. Brown the meatballs in one layer for about 7 minutes, turning them only once they let go of the pan.
  - Stir the garlic into the fat for 30 seconds, then add the tomato purée, basil and the rest of the salt. Simmer on low, partly covered, for 18 minutes, until the sauce is mellow and the meatballs are at least 160°F.
  - Meanwhile, cut the zucchini into strands with a spiralizer or julienne peeler. Snip them into 4-inch lengths and press them dry in a towel.
  - Heat the rest of the oil in a second wide pan over medium-high heat. Toss the zucchini for 2 to 3 minutes, just until it bends, and lift it into bowls, leaving any liquid behind.
  - Take out the basil and spoon the meatballs and sauce on top. Round foods can choke children under four, so quarter their meatballs and chop their zucchini.
keeping: The meatballs are good in their sauce for 3 days in the fridge, or 3 months in the freezer, where child-size tubs thaw fastest. Cook the zucchini fresh.
serveWith: nothing
leftBehind: nothing
