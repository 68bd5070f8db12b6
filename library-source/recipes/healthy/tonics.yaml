- id: switchel
  name: Switchel
  aliases: [Haymaker's Punch]
  sourceId: traditional
  tags: [Tonic, Classic, Refreshing, Make ahead, Plant-based]
  glass: Jar
  servings: 4
  prepMinutes: 250
  ingredients:
    - { name: apple cider vinegar, amount: 60, unit: ml }
    - { name: ginger, amount: 40, unit: g }
    - { name: maple syrup, amount: 60, unit: ml }
    - { name: molasses, amount: 1, unit: tbsp, note: 'Mild, not blackstrap' }
    - { name: water, amount: 1000, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 4, unit: slice, note: 'Wheels, to garnish', isOptional: true }
  steps:
    - Grate the ginger into a large jar, scraping in the juice from the back of the grater.
    - Stir in the vinegar, maple syrup and molasses until the molasses lets go of the spoon, then add the water.
    - Cover and refrigerate for 4 hours, or overnight for more bite.
    - Strain into jars of ice and add a lemon wheel to each.
  servingTip: Have it waiting in the refrigerator for when you finish mowing the lawn.
  info: New England farmhands carried jugs of switchel to the fields at haying time, with vinegar doing the work of costly lemons. It tastes like a still, tangy ginger beer and keeps for a week.
  illustrationSpec:
    colors: ['#E8B862', '#C4822F']
    texture: cloudy
    ice: cubed
    garnishes: [lemon-wheel]

- id: apple-cider-vinegar-tonic
  name: Apple Cider Vinegar Tonic
  sourceId: traditional
  tags: [Tonic, Hot, Sour, Breakfast]
  glass: Glass mug
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: apple cider vinegar, amount: 1, unit: tbsp, note: Unfiltered }
    - { name: honey, amount: 1, unit: tbsp }
    - { name: cinnamon stick, amount: 1, unit: piece }
    - { name: hot water, amount: 270, unit: ml, note: Just boiled }
    - { name: lemon, amount: 1, unit: slice }
    - { name: cayenne pepper, unit: to_taste, isOptional: true }
  steps:
    - Pour the hot water over the cinnamon stick in a mug and leave for 6 minutes, until it is cool enough to sip.
    - Stir in the honey, followed by the vinegar. Added any sooner, vinegar gives off steam that stings the nose.
    - Float the lemon slice and add a speck of cayenne if you like a warm finish.
  servingTip: Try it in place of a second coffee, with something to eat alongside.
  info: Equal spoonfuls of honey and cider vinegar in water is an old Vermont habit. Served warm with cinnamon, it comes across as a lean, tart mulled cider.
  illustrationSpec:
    colors: ['#F5D98E', '#E3AE52']
    texture: cloudy
    garnishes: [cinnamon-stick]
    inclusions: [lemon]
    effects: [steam]

- id: jamu-kunyit-asam
  name: Jamu Kunyit Asam
  sourceId: traditional
  tags: [Tonic, Regional, Sour, Make ahead, Plant-based]
  glass: Rocks
  servings: 4
  prepMinutes: 90
  ingredients:
    - { name: fresh turmeric, amount: 100, unit: g }
    - { name: tamarind paste, amount: 40, unit: g }
    - { name: palm sugar, amount: 80, unit: g, note: Shaved }
    - { name: water, amount: 950, unit: ml }
    - { name: salt, unit: to_taste }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 4, unit: piece, note: 'Wedges, to serve', isOptional: true }
  steps:
    - Scrub and slice the fresh turmeric, wearing gloves against the stain, and blend it with half of the water for 1 minute.
    - Pour into a stainless steel pan with the remaining water, the tamarind, palm sugar and a pinch of salt.
    - Simmer for 15 minutes, stirring now and then, until the raw, sappy smell has gone.
    - Cool for 1 hour and strain through a fine sieve into a glass bottle.
    - Swirl up the sediment, pour over ice and serve with a lime wedge.
  servingTip: A short glass in the morning is the custom, at room temperature if you prefer it the old way.
  info: The name means turmeric and tamarind, and it is the friendliest of the jamu that Javanese vendors carry in baskets of bottles on their backs. It is earthy, sour and caramel-sweet, and keeps for five days chilled.
  illustrationSpec:
    colors: ['#F7A81E', '#D9770E']
    texture: cloudy
    ice: cubed
    garnishes: [lime-wedge]

- id: wedang-jahe
  name: Wedang Jahe
  sourceId: traditional
  tags: [Tonic, Hot, Spicy, Regional, Plant-based]
  glass: Glass mug
  servings: 2
  prepMinutes: 25
  ingredients:
    - { name: ginger, amount: 70, unit: g, note: Unpeeled }
    - { name: palm sugar, amount: 45, unit: g }
    - { name: lemongrass, amount: 40, unit: g, note: Whole stalks }
    - { name: pandan leaves, amount: 1, unit: piece, note: Knotted, isOptional: true }
    - { name: water, amount: 600, unit: ml }
  steps:
    - Turn the ginger with tongs over a gas flame or under a broiler for 5 minutes, until blackened in patches.
    - Scrape off the loose char and flatten the ginger with a pestle. Bruise the thick ends of the lemongrass too.
    - Simmer both in the water with the pandan for 12 minutes.
    - Add the palm sugar and cook for 3 minutes, until it has melted and the liquid is deep amber.
    - Strain into glass mugs and stand a lemongrass stalk from the pan in each.
  servingTip: Drink it on a rainy night with fried bananas or boiled peanuts.
  info: Wedang is Javanese for a hot drink, and this one is sold after dark from street carts in Yogyakarta and Solo. Charring rounds off the ginger's raw edge and adds a trace of smoke.
  illustrationSpec:
    colors: ['#D4913E', '#A15A1E']
    texture: clear
    garnishes: [lemongrass]
    effects: [steam]

- id: kadha
  name: Kadha
  sourceId: traditional
  tags: [Tonic, Hot, Spiced, Regional, Winter]
  glass: Tea glass
  servings: 2
  prepMinutes: 25
  ingredients:
    - { name: tulsi, amount: 2, unit: tsp }
    - { name: ginger, amount: 15, unit: g, note: Plus slices to garnish }
    - { name: black peppercorns, amount: 6, unit: piece }
    - { name: cloves, amount: 3, unit: piece }
    - { name: cinnamon stick, amount: 1, unit: piece, note: Small }
    - { name: ground turmeric, amount: 0.25, unit: tsp }
    - { name: jaggery, amount: 20, unit: g }
    - { name: water, amount: 600, unit: ml }
  steps:
    - Pound the peppercorns, cloves and cinnamon coarsely in a mortar, then add the ginger and crush it into them.
    - Bring the water to a boil with the pounded spices, tulsi and turmeric.
    - Simmer uncovered for about 18 minutes, until the level in the pan has dropped by half.
    - Melt in the jaggery, strain into small glasses and add a fresh slice of ginger.
  servingTip: Sip it slowly while it is hot; it is too peppery for more than one small glass.
  info: Indian households boil up kadha in the monsoon and in winter, and no two use quite the same spices. Reducing the water is what sets it apart from a tea. Fresh tulsi leaves are even better if you grow them.
  illustrationSpec:
    colors: ['#C98A2E', '#8F4F17']
    texture: cloudy
    garnishes: [ginger]
    effects: [steam]

- id: emoliente
  name: Emoliente
  sourceId: traditional
  tags: [Tonic, Hot, Herbal, Regional, Plant-based]
  glass: Tumbler
  servings: 4
  prepMinutes: 50
  ingredients:
    - { name: roasted barley, amount: 60, unit: g }
    - { name: flaxseed, amount: 30, unit: g }
    - { name: lemon verbena, amount: 4, unit: g, note: Dried }
    - { name: pineapple, amount: 150, unit: g, note: Core or scrubbed skin }
    - { name: cinnamon stick, amount: 1, unit: piece }
    - { name: water, amount: 1400, unit: ml }
    - { name: sugar, amount: 45, unit: g }
    - { name: lime juice, amount: 45, unit: ml }
    - { name: lime, amount: 4, unit: piece, note: 'Wedges, to garnish', isOptional: true }
  steps:
    - Put the barley, flaxseed, pineapple, cinnamon and water in a deep pot, since flax foams up as it heats.
    - Simmer, partly covered, for 30 minutes, until the liquid falls from a spoon in a silky thread.
    - Add the lemon verbena off the heat, cover and steep for 10 minutes.
    - Strain while still hot, before it thickens further, and stir in the sugar and lime juice.
    - Pour into heatproof glasses and add a lime wedge.
  servingTip: Hold a little back for the yapa, the free refill that customers expect.
  info: Carts on Lima's street corners ladle out emoliente at dawn and again at dusk. Barley makes it toasty and flax gives it a slippery body, while each seller adds a personal mix of herbs, often including horsetail.
  illustrationSpec:
    colors: ['#E5B257', '#BF7D2A']
    texture: clear
    garnishes: [lime-wedge]
    effects: [steam]

- id: baesuk
  name: Baesuk
  sourceId: traditional
  tags: [Tonic, Regional, Fruity, Hot, Fall]
  glass: Tea bowl
  servings: 4
  prepMinutes: 50
  ingredients:
    - { name: Asian pear, amount: 450, unit: g }
    - { name: ginger, amount: 30, unit: g, note: Peeled and sliced }
    - { name: honey, amount: 3, unit: tbsp }
    - { name: black peppercorns, amount: 24, unit: piece }
    - { name: water, amount: 1000, unit: ml }
    - { name: pine nuts, amount: 2, unit: tsp, note: To garnish, isOptional: true }
  steps:
    - Simmer the ginger in the water for 20 minutes, then scoop it out.
    - Meanwhile, peel and core the pear, cut it into thick wedges and pare their sharp edges so that they hold their shape.
    - Push a row of peppercorns deep into the back of each wedge with a chopstick.
    - Add the pear and honey to the pan and poach on low for 20 minutes, until the fruit is translucent.
    - Ladle wedges and liquid into small bowls and float a few pine nuts on each.
  servingTip: Serve it warm in winter or well chilled after a Chuseok meal, with a spoon for the pear.
  info: Once a drink of the Korean royal court, baesuk is clear, delicate and only faintly peppery. The peppercorns are there to season it and need not be eaten. Firm Bosc pears are the nearest substitute.
  illustrationSpec:
    colors: ['#F6E2A6', '#E7C16C']
    texture: clear
    dusting: nuts
    garnishes: [pear]
    effects: [steam]

- id: tart-cherry-spritzer
  name: Tart Cherry Spritzer
  aliases: [Sleepy Girl Mocktail]
  sourceId: traditional
  tags: [Tonic, Bedtime, Sparkling, Fruity, Plant-based]
  glass: Wine glass
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: tart cherry juice, amount: 120, unit: ml, note: Chilled }
    - { name: soda water, amount: 120, unit: ml, note: Chilled }
    - { name: lime, amount: 1, unit: slice, note: Thick wedge }
    - { name: maple syrup, amount: 1, unit: tsp, isOptional: true }
    - { name: ice, unit: to_taste }
    - { name: cherries, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Pour the cherry juice into a wine glass, squeeze in the lime wedge and stir in the maple syrup if you want it.
    - Add ice, tilt the glass and pour the soda water slowly, as cherry juice throws a tall pink foam.
    - Give it one turn with a spoon and garnish with the cherry.
  servingTip: Pour it when you would otherwise have a last glass of red wine on the couch.
  info: The version that spread on social media adds magnesium powder; this one keeps only the part that tastes good. Check that the bottle says Montmorency or tart, and dilute it first if it is a concentrate.
  illustrationSpec:
    colors: ['#D2394F', '#8C1129']
    texture: clear
    ice: cubed
    garnishes: [cherry, lime-wedge]
    effects: [bubbles]

- id: aloe-vera-cooler
  name: Aloe Vera Cooler
  sourceId: original
  tags: [Tonic, Refreshing, Summer, Plant-based]
  glass: Collins
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: aloe vera juice, amount: 60, unit: ml, note: Labeled for drinking }
    - { name: white grape juice, amount: 90, unit: ml }
    - { name: cucumber, amount: 40, unit: g, note: Thinly sliced }
    - { name: lime juice, amount: 2, unit: tsp }
    - { name: water, amount: 90, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: mint, amount: 1, unit: piece, note: 'Sprig, to garnish', isOptional: true }
  steps:
    - Muddle half of the cucumber with the lime juice in a jar until it is pulpy.
    - Stir in the aloe vera juice, grape juice and water.
    - Layer the remaining cucumber with ice in a tall glass, strain the drink over it and add the mint.
  servingTip: It is just the thing in the shade after a day at the beach.
  info: Aloe is mild and slightly tart, and white grape is the flavor that bottled Korean aloe drinks pair it with. Use only purified inner-leaf juice, never skin gel or a houseplant, whose yellow sap is a harsh laxative.
  illustrationSpec:
    colors: ['#EFF7D8', '#CFE8A9']
    texture: cloudy
    ice: cubed
    garnishes: [mint]
    inclusions: [cucumber]
    effects: [straw]

- id: thyme-oxymel
  name: Thyme Oxymel
  sourceId: traditional
  tags: [Tonic, Herbal, Sparkling, Make ahead]
  glass: Highball
  servings: 6
  prepMinutes: 70
  ingredients:
    - { name: thyme, amount: 12, unit: g, note: 'Sprigs, plus more to garnish' }
    - { name: honey, amount: 90, unit: ml }
    - { name: apple cider vinegar, amount: 90, unit: ml }
    - { name: soda water, amount: 1200, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 6, unit: slice, note: 'Wheels, to garnish', isOptional: true }
  steps:
    - Warm the honey and vinegar in a small stainless steel pan to about 60°C (140°F), stirring until they are one liquid.
    - Snip in the thyme, press it under, cover and leave off the heat for 1 hour.
    - Strain the syrup, squeezing the sprigs, and divide it among glasses of ice.
    - Top with the soda water, stir up from the bottom and garnish with fresh thyme and a lemon wheel.
  servingTip: Serve it before dinner with olives and feta, or use hot water in place of soda on a raw evening.
  info: Oxymel, Greek for acid and honey, has been mixed since antiquity. The thyme makes this one savory enough to drink like an aperitif. Undiluted, the syrup keeps for a month in the refrigerator.
  illustrationSpec:
    colors: ['#FAEBB2', '#EDC966']
    texture: clear
    ice: cubed
    garnishes: [thyme, lemon-wheel]
    effects: [bubbles]

- id: ginger-berry-kombucha
  name: Ginger Berry Kombucha
  sourceId: original
  tags: [Tonic, Fermented, Berry, Sparkling]
  glass: Can glass
  servings: 1
  prepMinutes: 14
  ingredients:
    - { name: kombucha, amount: 240, unit: ml, note: 'Plain, chilled' }
    - { name: raspberries, amount: 35, unit: g }
    - { name: blackberries, amount: 35, unit: g }
    - { name: ginger, amount: 5, unit: g, note: Finely grated }
    - { name: honey, amount: 1, unit: tsp }
    - { name: ice, unit: to_taste }
  steps:
    - Save a few of the raspberries and blackberries, and mash the others with the ginger and honey.
    - Leave for 10 minutes, until syrupy, then rub through a small sieve into the glass.
    - Add ice and pour in the kombucha in stages, letting the foam fall and leaving the sediment in the bottle.
    - Stir gently and drop the whole berries on top.
  servingTip: Its sour-beer tang is good with a burger or a grain bowl.
  info: Home brewers get this flavor from several days of second fermentation, and fresh fruit with a store-bought bottle is the shortcut. Kombucha is made from tea, so it carries a little caffeine and a trace of alcohol.
  illustrationSpec:
    colors: ['#EC6A8A', '#AE1F57']
    texture: cloudy
    ice: cubed
    garnishes: [blackberry, raspberry]
    effects: [bubbles, straw]

- id: elderberry-tonic
  name: Elderberry Tonic
  sourceId: traditional
  tags: [Tonic, Hot, Berry, Winter]
  glass: Irish coffee glass
  servings: 1
  prepMinutes: 10
  ingredients:
    - { name: elderberry syrup, amount: 15, unit: ml }
    - { name: apple juice, amount: 90, unit: ml }
    - { name: lemon juice, amount: 2, unit: tsp }
    - { name: ginger, amount: 6, unit: g, note: Sliced }
    - { name: cloves, amount: 2, unit: piece }
    - { name: water, amount: 150, unit: ml }
    - { name: orange, amount: 1, unit: slice, note: 'Wheel, to garnish', isOptional: true }
  steps:
    - Simmer the apple juice, water, ginger and cloves in a small covered pan for 6 minutes.
    - Measure the elderberry syrup and lemon juice into a heatproof glass.
    - Strain the hot liquid over them, stir until evenly purple and add the orange wheel.
  servingTip: Fill a thermos with it for a windy walk, and bring gingersnaps.
  info: Hot elderberry with apple is a winter standby in northern Germany, dark and winey with a little tannin. Use a store-bought syrup, because raw elderberries and their stems are poisonous.
  illustrationSpec:
    colors: ['#8D2A5E', '#4C1139']
    texture: clear
    garnishes: [orange-wheel]
    effects: [steam]

- id: sea-moss-drink
  name: Sea Moss Drink
  aliases: [Irish Moss]
  sourceId: traditional
  tags: [Tonic, Creamy, Regional, Spiced]
  glass: Highball
  servings: 2
  prepMinutes: 65
  ingredients:
    - { name: sea moss gel, amount: 60, unit: g }
    - { name: milk, amount: 420, unit: ml }
    - { name: sweetened condensed milk, amount: 60, unit: ml }
    - { name: ground flaxseed, amount: 2, unit: tsp }
    - { name: vanilla extract, amount: 1, unit: tsp }
    - { name: nutmeg, amount: 0.25, unit: tsp, note: Plus more to garnish }
    - { name: cinnamon stick, amount: 2, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Blend the sea moss gel and flaxseed with a little of the milk for 30 seconds, until no lumps of gel remain.
    - Add the rest of the milk, the condensed milk, vanilla and nutmeg, and blend until frothy.
    - Refrigerate for 1 hour, during which it thickens to the weight of heavy cream.
    - Stir well, pour, and finish with more nutmeg and a cinnamon stick.
  servingTip: Serve it very cold with a spicy beef patty.
  info: Jamaicans call it Irish moss and traditionally boil the dried seaweed with linseed; ready-made gel saves the soaking. It tastes like a light eggnog, with no hint of the sea. Sea moss can be high in iodine, so keep it occasional.
  illustrationSpec:
    colors: ['#FAF0DA', '#EBD8B0']
    texture: creamy
    dusting: nutmeg
    garnishes: [cinnamon-stick]
    effects: [straw]

- id: agua-de-avena
  name: Agua de Avena
  aliases: [Oat Water]
  sourceId: traditional
  tags: [Agua fresca, Regional, Spiced, Kid-friendly, Plant-based]
  glass: Tumbler
  servings: 4
  prepMinutes: 30
  ingredients:
    - { name: rolled oats, amount: 90, unit: g }
    - { name: cinnamon stick, amount: 1, unit: piece, note: The soft Ceylon kind }
    - { name: sugar, amount: 50, unit: g }
    - { name: vanilla extract, amount: 1, unit: tsp }
    - { name: water, amount: 1100, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: ground cinnamon, unit: to_taste, note: For dusting, isOptional: true }
  steps:
    - Crumble the cinnamon stick into a blender, add the oats and half of the water and soak for 20 minutes.
    - Add the sugar and vanilla and blend for 45 seconds, until milky.
    - Strain into a pitcher without pressing, and stir in the other half of the water.
    - Pour over ice and dust with ground cinnamon.
  servingTip: Serve it with enchiladas, and leave a long spoon in the pitcher to stir before each pour.
  info: This Mexican home drink is horchata's quick cousin, since oats soften in minutes where rice needs hours. Many families add a splash of evaporated milk for a richer glass.
  illustrationSpec:
    colors: ['#F7EEDD', '#E6D3B3']
    texture: creamy
    ice: cubed
    dusting: cinnamon
    effects: [straw]

- id: agua-de-linaza
  name: Agua de Linaza
  aliases: [Flaxseed Water]
  sourceId: traditional
  tags: [Tonic, Agua fresca, Regional, Citrus, Plant-based]
  glass: Collins
  servings: 4
  prepMinutes: 80
  ingredients:
    - { name: flaxseed, amount: 35, unit: g, note: Whole }
    - { name: lime juice, amount: 60, unit: ml }
    - { name: panela, amount: 60, unit: g, note: Grated }
    - { name: water, amount: 1200, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 4, unit: slice, note: 'Wheels, to garnish', isOptional: true }
  steps:
    - Simmer the flaxseed in half of the water for 8 minutes, until the liquid is as slick as thin egg white.
    - Dissolve the panela in it and strain immediately, returning a spoonful of the seeds if you like their chew.
    - Whisk in the remaining water and chill for 1 hour.
    - Add the lime juice, whisk again and serve over ice with a lime wheel.
  servingTip: Pour it at midday with rice, beans and fried plantains.
  info: In Central America flaxseed goes into cold frescos for the smooth, rounded feel that it gives them. The flavor is a mild, nutty limeade. If it sets too thick overnight, beat in more water.
  illustrationSpec:
    colors: ['#EED9A0', '#D3A95C']
    texture: cloudy
    ice: cubed
    garnishes: [lime-wheel]
    inclusions: [seeds]
