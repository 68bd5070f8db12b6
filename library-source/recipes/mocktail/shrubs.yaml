- id: strawberry-balsamic-shrub
  name: Strawberry Balsamic Shrub
  sourceId: original
  tags: [Shrub, Berry, Sparkling, Make ahead, Summer]
  glass: Highball
  servings: 10
  prepMinutes: 500
  ingredients:
    - { name: strawberries, amount: 300, unit: g, note: Hulled and quartered }
    - { name: balsamic vinegar, amount: 30, unit: ml }
    - { name: white wine vinegar, amount: 120, unit: ml }
    - { name: sugar, amount: 200, unit: g }
    - { name: soda water, amount: 1800, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
    - { name: basil, unit: to_taste, note: 'Sprigs, to garnish', isOptional: true }
  steps:
    - Toss the strawberries with the sugar in a glass bowl and crush them roughly with a fork.
    - Cover and refrigerate for 8 hours, until the fruit is shrunken and swimming in syrup.
    - Strain, then pour the white wine vinegar through the fruit to rinse out the last of the sugar.
    - Add the balsamic vinegar, stir until no crystals remain and bottle it.
    - For a glass, mix one part shrub with four parts soda water over ice, and add basil.
  servingTip: It is very good with burrata, tomatoes and grilled bread.
  info: A shrub is a fruit syrup preserved with vinegar, and this unheated method keeps the taste of raw berries. You can drink it at once, but it is smoother after three days. Refrigerate it and use within a month.
  illustrationSpec:
    colors: ['#EE7C78', '#B92B3A']
    texture: clear
    ice: cubed
    garnishes: [basil]
    effects: [bubbles]

- id: raspberry-shrub
  name: Raspberry Shrub
  aliases: [Raspberry Vinegar Cordial]
  sourceId: traditional
  tags: [Shrub, Berry, Classic, Make ahead, Sour]
  glass: Jar
  servings: 12
  prepMinutes: 150
  ingredients:
    - { name: raspberries, amount: 350, unit: g, note: Fresh or frozen }
    - { name: apple cider vinegar, amount: 210, unit: ml }
    - { name: sugar, amount: 275, unit: g }
    - { name: water, amount: 2400, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: raspberries, amount: 24, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Mash the raspberries into the vinegar in a stainless steel pan and let them stand for 60 minutes.
    - Add the sugar and simmer for 8 minutes, skimming off the pink foam. Keep your face out of the steam, which stings.
    - Strain through a cloth into a clean bottle and cool for 60 minutes.
    - Stir one part shrub into five parts cold water over ice, and float a few whole raspberries.
  servingTip: Take it out to whoever is mowing the lawn and wants something sharper than lemonade.
  info: Before refrigeration, American households put up raspberry vinegar like this to carry the short berry season through the summer. Cooking gives it a jammy depth. It keeps for two months in the refrigerator.
  illustrationSpec:
    colors: ['#F56F8E', '#CE1A4E']
    texture: clear
    ice: cubed
    garnishes: [raspberry]
    inclusions: [raspberry]
    effects: [straw]

- id: peach-ginger-shrub
  name: Peach Ginger Shrub
  sourceId: original
  tags: [Shrub, Fruity, Spiced, Make ahead, Summer]
  glass: Can glass
  servings: 10
  prepMinutes: 270
  ingredients:
    - { name: peach, amount: 450, unit: g, note: 'Very ripe, plus slices to garnish' }
    - { name: ginger, amount: 30, unit: g }
    - { name: apple cider vinegar, amount: 150, unit: ml }
    - { name: sugar, amount: 120, unit: g }
    - { name: honey, amount: 60, unit: ml }
    - { name: soda water, amount: 1800, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
  steps:
    - Grate the peaches, skin included, on the coarse side of a grater and the ginger on the fine side.
    - Stir in the sugar, the honey and a splash of the vinegar, which slows browning. Refrigerate, covered, for 4 hours.
    - Add the remaining vinegar and strain through a cloth, twisting until the pulp is nearly dry.
    - Serve one part shrub to three or four parts soda water, over ice, with a slice of peach.
  servingTip: Its tang works like a pickle beside pulled pork or fried chicken.
  info: Grating gets the juice out of peaches in an afternoon instead of days, and soft, bruised fruit is ideal. The ginger grows stronger over the three weeks that the bottle lasts in the refrigerator.
  illustrationSpec:
    colors: ['#FEDDA8', '#F9A866']
    texture: cloudy
    ice: cubed
    garnishes: [peach]
    effects: [bubbles, straw]

- id: spiced-apple-shrub
  name: Spiced Apple Shrub
  sourceId: original
  tags: [Shrub, Spiced, Fall, Make ahead, Sparkling]
  glass: Rocks
  servings: 8
  prepMinutes: 90
  ingredients:
    - { name: apple cider, amount: 600, unit: ml }
    - { name: apple cider vinegar, amount: 105, unit: ml }
    - { name: cinnamon stick, amount: 2, unit: piece }
    - { name: allspice berries, amount: 6, unit: piece }
    - { name: cloves, amount: 3, unit: piece }
    - { name: brown sugar, amount: 70, unit: g }
    - { name: soda water, amount: 1080, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
    - { name: apple, amount: 8, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Boil the apple cider with the cinnamon, allspice and cloves in a wide pan for about 20 minutes, until a third is left.
    - Dissolve the brown sugar in it, turn off the heat and add the vinegar.
    - Cool for 60 minutes with the spices still in, then strain into a jar.
    - Pour one part shrub and three parts soda water over ice and add an apple slice.
  servingTip: On a cold evening, top it with hot water instead and drink it from a mug.
  info: Apples are too mild to compete with vinegar until their juice is boiled down. The result is like the syrup from a pie dish with a sour finish, and it is good for a month if kept cold.
  illustrationSpec:
    colors: ['#EDBE72', '#C77F30']
    texture: cloudy
    ice: cubed
    garnishes: [apple]
    effects: [bubbles]

- id: pineapple-shrub
  name: Pineapple Shrub
  aliases: [Pineapple Drinking Vinegar]
  sourceId: original
  tags: [Shrub, Tropical, Sparkling, Make ahead]
  glass: Collins
  servings: 10
  prepMinutes: 560
  ingredients:
    - { name: pineapple, amount: 450, unit: g, note: 'Flesh and core, plus wedges to garnish' }
    - { name: rice vinegar, amount: 180, unit: ml, note: Unseasoned }
    - { name: sugar, amount: 170, unit: g }
    - { name: soda water, amount: 1900, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
    - { name: mint, unit: to_taste, note: 'Sprigs, to garnish', isOptional: true }
  steps:
    - Chop the pineapple finely and pack it into a heatproof jar with any juice from the board.
    - Warm the rice vinegar and sugar for 3 minutes, just until clear, and pour them over the fruit.
    - Pound it down with a spoon, close the jar and refrigerate for 9 hours.
    - Strain, pressing firmly on the fruit.
    - Top one part shrub with four parts soda water over ice, and garnish with pineapple and mint.
  servingTip: Drink it with pork belly buns, and chop the strained fruit into a salsa.
  info: Rice vinegar is the gentlest of the vinegars, so this is a good first shrub for a skeptic. It takes after the fruit drinking vinegars of Taiwan. Store it in the refrigerator for up to a month.
  illustrationSpec:
    colors: ['#FEF4B4', '#F7D852']
    texture: clear
    ice: cubed
    garnishes: [pineapple, mint]
    effects: [bubbles, straw]

- id: cherry-vanilla-shrub
  name: Cherry Vanilla Shrub
  sourceId: original
  tags: [Shrub, Fruity, After dinner, Make ahead]
  glass: Wine glass
  servings: 10
  prepMinutes: 195
  ingredients:
    - { name: cherries, amount: 450, unit: g, note: 'Dark and pitted, plus whole ones to garnish' }
    - { name: vanilla bean, amount: 1, unit: piece, note: Split }
    - { name: apple cider vinegar, amount: 150, unit: ml }
    - { name: demerara sugar, amount: 150, unit: g }
    - { name: soda water, amount: 1500, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
  steps:
    - Heat the oven to 200°C (400°F) and mix the cherries, sugar and vanilla bean in a snug baking dish.
    - Roast for 25 minutes, stirring halfway, until the fruit slumps and the juice bubbles at the edges.
    - Let the dish cool for 30 minutes, then add the vinegar, mash well and leave covered for 2 hours.
    - Strain into a bottle, scraping the vanilla seeds in as well.
    - Pour one part over ice with four parts soda water, and hang a cherry on the glass.
  servingTip: Dark and winey, it can stand in for a glass of red with duck or a chocolate tart.
  info: Roasting gives sweet cherries the depth that they lack raw, and vanilla blunts the vinegar. Discard the pits rather than steeping them, as their kernels are toxic. The shrub keeps for six weeks, refrigerated.
  illustrationSpec:
    colors: ['#C93A55', '#7C0F2B']
    texture: clear
    ice: cubed
    garnishes: [cherry]
    effects: [bubbles]

- id: beet-and-black-pepper-shrub
  name: Beet and Black Pepper Shrub
  sourceId: original
  tags: [Shrub, Savory, Aperitif, Make ahead, Winter]
  glass: Rocks
  servings: 8
  prepMinutes: 375
  ingredients:
    - { name: beet, amount: 300, unit: g, note: 'Raw, peeled and diced' }
    - { name: black peppercorns, amount: 2, unit: tsp, note: Cracked }
    - { name: apple cider vinegar, amount: 135, unit: ml }
    - { name: sugar, amount: 100, unit: g }
    - { name: salt, amount: 0.25, unit: tsp }
    - { name: soda water, amount: 1200, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 8, unit: piece, note: 'Twists, to garnish', isOptional: true }
  steps:
    - Blend the beet with the vinegar, sugar and salt for 1 minute, to a fine, wet pulp.
    - Stir in the peppercorns and refrigerate in a closed jar for 6 hours.
    - Press through a fine sieve with a ladle. Wear an apron, since every splash stains.
    - Mix one part shrub and three to four parts soda water over ice, and twist orange peel over each glass.
  servingTip: Open a meal with it, next to rye toast with smoked trout and horseradish.
  info: Earthy, sour and slowly warming, this is as close as a shrub comes to borscht. Because the beet is raw, keep the bottle in the refrigerator and finish it within a week.
  illustrationSpec:
    colors: ['#CB2A6C', '#7A0C3F']
    texture: clear
    ice: cubed
    garnishes: [orange-twist]
    effects: [bubbles]

- id: sekanjabin
  name: Sekanjabin
  aliases: [Sharbat-e Sekanjabin]
  sourceId: traditional
  tags: [Shrub, Herbal, Regional, Refreshing, Make ahead]
  glass: Tumbler
  servings: 8
  prepMinutes: 90
  ingredients:
    - { name: mint, amount: 30, unit: g, note: 'Whole sprigs, plus more to garnish' }
    - { name: white wine vinegar, amount: 90, unit: ml }
    - { name: cucumber, amount: 240, unit: g, note: Preferably Persian }
    - { name: sugar, amount: 240, unit: g }
    - { name: water, amount: 180, unit: ml, note: For the syrup }
    - { name: water, amount: 1600, unit: ml, note: 'Cold, to serve' }
    - { name: ice, unit: to_taste }
  steps:
    - Dissolve the sugar in the water for the syrup and simmer for 5 minutes.
    - Add the vinegar and simmer for 15 minutes more, until it coats a spoon like thin honey.
    - Take it off the heat, submerge the mint and cool for 60 minutes before lifting the sprigs out.
    - Grate the cucumber into glasses, add ice, and fill with one part syrup to six parts cold water.
    - Stir well and add fresh mint.
  servingTip: Give everyone a spoon for the cucumber, and put out a saucer of the neat syrup for dipping romaine leaves, as Iranians do.
  info: This is one of Iran's oldest drinks, and its name joins the words for vinegar and honey, though sugar is now more usual. The syrup lasts for months in the refrigerator.
  illustrationSpec:
    colors: ['#F0F6D4', '#D3E5A0']
    texture: clear
    ice: cubed
    garnishes: [mint]
    inclusions: [cucumber]
