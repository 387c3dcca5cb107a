title: Spaghetti Squash Bolognese
author: arrowroot-kitchen
description: A slow beef and bacon ragù, cooked down until it clings. Roasting the squash in rings gives longer, drier strands that do not water down the sauce.
courses: [main]
seasons: [autumn, winter]
tags: spag bol, bolognaise, ragù, meat sauce, pasta, Italian, family, comfort food, batch cooking, slow cooker, crockpot
prep: 20
cook: 85
serves: 4
sizes: [2, 3, 4, 5, 6, 8]
freezable: true
portable: false
makes: [bolognese]
ingredients:
  - 4 slices bacon, finely chopped
  - 1 yellow onion, finely chopped
  - 2 carrots, finely chopped
  - 2 stalks celery, finely chopped
  - 1 lb ground beef
  - ¾ tsp sea salt, divided
  - 2 tbsp tomato paste
  - 14 oz crushed tomatoes
  - 1 ½ cups beef bone broth, unsalted
  - ¼ tsp ground nutmeg
  - 4 lb spaghetti squash
  - 2 tbsp olive oil
steps:
  - Cook the bacon in a 5-quart Dutch oven over medium heat until its fat runs, about 5 minutes. Add the onion, carrots and celery and cook until soft, about 8 minutes.
  - Raise the heat to medium-high and add the beef and half the salt. Break it up finely and cook until its liquid has gone and it starts to brown, about 8 minutes.
  - Stir in the tomato paste for 1 minute, then add the crushed tomatoes, broth and nutmeg. Simmer on low, partly covered, for 55 minutes, stirring now and then.
  - Meanwhile, heat the oven to 400°F. Steady the squash on a folded towel, saw it crosswise into 1½-inch rings with a serrated knife and scrape the centers clean.
  - Rub the rings with the oil and the rest of the salt. Roast on a sheet pan, turning once, until the strands part easily but keep a little bite, 35 to 40 minutes.
  - The sauce is ready when a spoon leaves a trail through it; if it is thin, boil it uncovered for a few minutes. Fork the squash into strands and spoon the sauce on top.
keeping: Store the sauce and squash apart for 4 days in the fridge. The sauce freezes for 3 months.
cooker: Once the beef is browned, add the tomato paste, tomatoes, nutmeg and only half the broth, and give the sauce 6 hours on low in a slow cooker. Roast the squash as written.
serveWith: nothing
