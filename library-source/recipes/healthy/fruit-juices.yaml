- id: fresh-orange-juice
  name: Fresh Orange Juice
  sourceId: traditional
  tags: [Juice, Classic, Citrus, Breakfast, Kid-friendly]
  glass: Tumbler
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: orange, amount: 600, unit: g, note: Heavy for their size }
    - { name: lemon juice, amount: 1, unit: tsp, isOptional: true }
  steps:
    - Wash the oranges and roll each one under your palm until it softens. Halve them across the middle and cut off a thin wheel.
    - Press the halves on a citrus juicer, easing off when you reach the white pith.
    - Pour through a coarse sieve to catch the seeds, then spoon back as much pulp as you enjoy.
    - Taste, add the lemon juice if the fruit was bland, and put the wheel on the rim.
  servingTip: Chill the oranges overnight and squeeze them once the rest of breakfast is on the table.
  info: Valencias are the classic juicing orange and their juice holds for a day. Navel juice is just as good at first, but it develops a bitter edge as it stands.
  illustrationSpec:
    colors: ['#FFC437', '#FB9E1B']
    texture: cloudy
    garnishes: [orange-wheel]

- id: fresh-apple-juice
  name: Fresh Apple Juice
  sourceId: traditional
  tags: [Juice, Fruity, Fall, Kid-friendly, Plant-based]
  glass: Highball
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: apple, amount: 300, unit: g, note: 'A sweet kind, such as Fuji' }
    - { name: green apple, amount: 130, unit: g }
    - { name: lemon juice, amount: 1, unit: tsp }
  steps:
    - Wash, quarter and core the sweet apples and green apples, leaving the skins on. Keep a slice for the glass.
    - Toss the quarters with the lemon juice to slow their browning, and feed them through a juicer.
    - Let the juice stand for 2 minutes, until the froth gathers into a cap.
    - Hold the froth back with a spoon as you pour, and garnish with the slice.
  servingTip: A wedge of sharp cheddar turns a glass into an after-school snack.
  info: Cider makers mix sweet and tart fruit for depth, and the same trick works for a single glass. Choose crisp apples, since mealy ones come out of the machine as sauce.
  illustrationSpec:
    colors: ['#F3DE8C', '#E0B750']
    texture: cloudy
    garnishes: [apple]

- id: fresh-grapefruit-juice
  name: Fresh Grapefruit Juice
  sourceId: traditional
  tags: [Juice, Citrus, Bitter, Breakfast]
  glass: Rocks
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: grapefruit, amount: 550, unit: g, note: Pink or red }
    - { name: salt, unit: to_taste }
    - { name: honey, amount: 1, unit: tsp, isOptional: true }
  steps:
    - Halve the grapefruit, save a small wedge and ream the rest lightly, without grinding the bitter membranes.
    - Strain into a glass and stir in a tiny pinch of salt.
    - Taste before you reach for the honey, then stir it in if needed and add the wedge.
  servingTip: It is at its best from January to March, alongside something buttery such as a croissant.
  info: Salt softens bitterness better than sugar does, and you should not be able to taste it. Grapefruit interferes with many medicines, including some statins, so check your labels.
  illustrationSpec:
    colors: ['#FCA893', '#F4705F']
    texture: cloudy
    garnishes: [grapefruit-wedge]

- id: pineapple-mint-juice
  name: Pineapple Mint Juice
  sourceId: traditional
  tags: [Juice, Tropical, Herbal, Refreshing, Plant-based]
  glass: Collins
  servings: 2
  prepMinutes: 10
  ingredients:
    - { name: pineapple, amount: 450, unit: g, note: 'Ripe and peeled, plus wedges to garnish' }
    - { name: mint, amount: 5, unit: g, note: 'Leaves, plus sprigs to garnish' }
    - { name: water, amount: 240, unit: ml, note: Very cold }
    - { name: sugar, amount: 2, unit: tsp, isOptional: true }
    - { name: ice, unit: to_taste }
  steps:
    - Cut the pineapple into chunks, core included, and blend it with the water for 1 minute.
    - Taste and add the sugar if it is sharp, then drop in the mint leaves and pulse until they are small flecks.
    - Strain through a coarse sieve over ice, letting some of the pale foam follow.
    - Plant a mint sprig in each glass and notch a pineapple wedge onto the rim.
  servingTip: Serve it with warm pão de queijo, as a juice bar in Rio would.
  info: Abacaxi com hortelã is on nearly every juice menu in Brazil. A pineapple gets no sweeter after picking, so buy one that already smells ripe at its base.
  illustrationSpec:
    colors: ['#F3EE8E', '#E2D648']
    texture: speckled
    ice: cubed
    garnishes: [mint, pineapple]
    effects: [straw]

- id: watermelon-juice
  name: Watermelon Juice
  sourceId: traditional
  tags: [Juice, Summer, Refreshing, Kid-friendly, Plant-based]
  glass: Can glass
  servings: 2
  prepMinutes: 7
  ingredients:
    - { name: watermelon, amount: 750, unit: g, note: 'Cold flesh, plus wedges to garnish' }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: salt, unit: to_taste }
  steps:
    - Cube the watermelon, flick out any black seeds and crush the first few cubes in the blender to give the blades some liquid.
    - Add the rest with the lime juice and a pinch of salt, and blend on low for 30 seconds.
    - Pour it as it is for a fuller drink, or strain it for a silky one, and add a small wedge to each glass.
  servingTip: Give everyone a straw to stir with, because the red pulp drifts apart from the juice in minutes.
  info: Unlike an agua fresca, this has no added water or sugar, so it depends on a good melon. Look for a deep yellow patch where it rested on the ground, and wash the rind before cutting.
  illustrationSpec:
    colors: ['#FB7F85', '#EE4257']
    texture: cloudy
    garnishes: [watermelon]
    effects: [straw]

- id: pomegranate-juice
  name: Pomegranate Juice
  sourceId: traditional
  tags: [Juice, Fruity, Winter, Plant-based]
  glass: Small glass
  servings: 1
  prepMinutes: 18
  ingredients:
    - { name: pomegranate seeds, amount: 300, unit: g }
    - { name: orange juice, amount: 30, unit: ml, isOptional: true }
    - { name: mint, amount: 1, unit: piece, note: 'Sprig, to garnish', isOptional: true }
  steps:
    - Pick every scrap of white membrane from the pomegranate seeds, and set a spoonful of them aside.
    - Give the rest a few short pulses in a blender, enough to burst them while leaving their hard centers whole.
    - Press through a fine sieve and let the juice settle for 10 minutes.
    - Pour it off the sediment, soften it with the orange juice if it is very tart, and add the reserved seeds and mint.
  servingTip: Serve it cool rather than icy, with pistachios or a sesame-crusted simit.
  info: Street sellers in Istanbul press it to order through the cold months, often mixed with orange. Long blending grinds the kernels and makes it chalky. Wear an apron, as the stains are stubborn.
  illustrationSpec:
    colors: ['#C81E45', '#830C2B']
    texture: clear
    garnishes: [mint]
    inclusions: [pomegranate]

- id: fresh-grape-juice
  name: Fresh Grape Juice
  sourceId: traditional
  tags: [Juice, Fruity, Fall, Make ahead, Kid-friendly]
  glass: Wine glass
  servings: 4
  prepMinutes: 200
  ingredients:
    - { name: grapes, amount: 1300, unit: g, note: Concord or another dark kind }
    - { name: water, amount: 120, unit: ml }
    - { name: lemon juice, amount: 15, unit: ml, isOptional: true }
  steps:
    - Wash and stem the grapes, keeping a few for the glasses, and mash the rest in a wide pot with the water.
    - Bring slowly to a simmer and cook for 10 minutes, mashing again as the skins give up their purple.
    - Ladle into a sieve lined with cheesecloth and leave to drip for 1 hour without pressing.
    - Add the lemon juice if you used mild table grapes, and chill for 2 hours.
    - Pour carefully off any sediment and garnish with the reserved grapes.
  servingTip: It is rich enough to cut half and half with soda water, and it belongs with a peanut butter sandwich.
  info: The color and much of the flavor are in the skins, and heat is what draws them out. Any gritty crystals that form in the refrigerator are harmless cream of tartar. Drink it within five days.
  illustrationSpec:
    colors: ['#8A2F7E', '#4D1550']
    texture: clear
    garnishes: [grape]

- id: cranberry-apple-juice
  name: Cranberry Apple Juice
  sourceId: traditional
  tags: [Juice, Berry, Fall, Kid-friendly, Plant-based]
  glass: Highball
  servings: 2
  prepMinutes: 10
  ingredients:
    - { name: cranberries, amount: 150, unit: g, note: Fresh or thawed }
    - { name: apple, amount: 650, unit: g, note: 'A sweet kind, such as Gala' }
    - { name: maple syrup, amount: 2, unit: tsp, isOptional: true }
    - { name: ice, unit: to_taste }
  steps:
    - Rinse the cranberries and discard any soft ones. Core the apples and cut them into wedges, saving a thin slice for each glass.
    - With the juicer off, load most of the berries and cap them with apple so that they cannot bounce out, then switch it on.
    - Juice the remaining apples, stir, and add the maple syrup if it makes you pucker.
    - Pour over ice, float the last few berries on top and add the apple slices.
  servingTip: Make it with the berries left over from Thanksgiving, and have it with a turkey sandwich.
  info: Raw cranberries are far too sour to juice alone, and sweet apples do the job that sugar does in the bottled kind. The result is drier and a brighter pink.
  illustrationSpec:
    colors: ['#F0626B', '#CB2744']
    texture: cloudy
    ice: cubed
    garnishes: [cranberry, apple]

- id: amla-juice
  name: Amla Juice
  aliases: [Indian Gooseberry Juice]
  sourceId: traditional
  tags: [Juice, Sour, Regional, Winter]
  glass: Small glass
  servings: 2
  prepMinutes: 10
  ingredients:
    - { name: amla, amount: 100, unit: g, note: Fresh or thawed }
    - { name: ginger, amount: 5, unit: g }
    - { name: honey, amount: 1.5, unit: tbsp }
    - { name: water, amount: 360, unit: ml }
    - { name: black salt, unit: to_taste }
    - { name: mint, amount: 2, unit: piece, note: 'Sprigs, to garnish', isOptional: true }
  steps:
    - Cut along the faint ribs of each amla and pry the segments away from the pit.
    - Grind them in a blender with the ginger and a little of the water, then add the rest and blend for 30 seconds.
    - Strain, pressing the fibrous pulp hard with a spoon.
    - Stir in the honey and a pinch of black salt, and garnish with the mint.
  servingTip: Follow it with a sip of plain water, which will taste oddly and pleasantly sweet.
  info: Amla comes to Indian markets in winter, hard, pale green and intensely sour. Its astringency is part of the appeal, but it always needs diluting. Frozen amla is easier to pit and works just as well.
  illustrationSpec:
    colors: ['#E9EFB4', '#CAD97D']
    texture: cloudy
    garnishes: [mint]

- id: kiwi-pear-juice
  name: Kiwi Pear Juice
  sourceId: original
  tags: [Juice, Fruity, Green, Kid-friendly, Plant-based]
  glass: Tumbler
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: kiwi, amount: 160, unit: g, note: Just ripe }
    - { name: pear, amount: 280, unit: g, note: Firm }
    - { name: lime juice, amount: 1, unit: tsp }
  steps:
    - Peel the kiwis, keeping a slice for the rim, and core the pears.
    - Set the juicer to its lowest speed and feed in the kiwis, so that fewer of their peppery seeds are crushed.
    - Follow with the pears, stir in the lime juice and serve with the kiwi slice.
  servingTip: Have it with toast rather than cereal, since raw kiwi makes milk taste bitter.
  info: Pear's soft sweetness takes the sting out of kiwi and leaves a juice as thick as nectar. Fruit that is a day short of perfect for eating is right for the juicer.
  illustrationSpec:
    colors: ['#CBE275', '#94C23F']
    texture: speckled
    garnishes: [kiwi]
    effects: [straw]

- id: suco-de-maracuja
  name: Suco de Maracujá
  aliases: [Passion Fruit Juice]
  sourceId: traditional
  tags: [Juice, Tropical, Regional, Kid-friendly, Plant-based]
  glass: Highball
  servings: 3
  prepMinutes: 8
  ingredients:
    - { name: passion fruit, amount: 180, unit: g, note: Scooped pulp with its seeds }
    - { name: sugar, amount: 45, unit: g }
    - { name: water, amount: 660, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
  steps:
    - Hold back a spoonful of the passion fruit pulp and put the rest in a blender with the water.
    - Pulse for 10 seconds, just until the seeds come free of their orange jackets and sink.
    - Strain into a pitcher and stir in the sugar until it disappears.
    - Pour over ice and top with the reserved pulp.
  servingTip: Put the pitcher on the lunch table with rice, beans and grilled chicken.
  info: Brazil's maracujá is yellow, as big as an orange and very sour. The small purple kind is sweeter, so start with less sugar if that is what you have. Overblending shatters the seeds into black grit.
  illustrationSpec:
    colors: ['#FFD84A', '#F8B01E']
    texture: cloudy
    ice: cubed
    garnishes: [passion-fruit]
    inclusions: [seeds]
    effects: [straw]

- id: tangerine-juice
  name: Tangerine Juice
  sourceId: traditional
  tags: [Juice, Citrus, Winter, Kid-friendly, Plant-based]
  glass: Small glass
  servings: 1
  prepMinutes: 22
  ingredients:
    - { name: tangerine, amount: 450, unit: g }
    - { name: lime juice, amount: 1, unit: tsp }
    - { name: salt, unit: to_taste }
  steps:
    - Halve the tangerines, save a wedge and squeeze the rest in a handheld citrus press, since their loose skins tear on a reamer.
    - Strain out the seeds and stir in the lime juice and a small pinch of salt.
    - Put the glass in the freezer for 15 minutes, then stir and garnish with the wedge.
  servingTip: Drink it icy cold with something salty and grilled, such as pork skewers.
  info: Bangkok's street carts sell tangerine juice in little bottles buried in ice, often lightly salted. It is deeper in color and more perfumed than orange juice, and a good end for clementines that have begun to soften.
  illustrationSpec:
    colors: ['#FFAA2B', '#F88112']
    texture: cloudy
    garnishes: [orange-wedge]
    effects: [straw]

- id: homemade-prune-juice
  name: Homemade Prune Juice
  sourceId: traditional
  tags: [Juice, Sweet, Breakfast, Make ahead, Plant-based]
  glass: Small glass
  servings: 4
  prepMinutes: 140
  ingredients:
    - { name: prunes, amount: 160, unit: g, note: Pitted }
    - { name: lemon juice, amount: 22.5, unit: ml }
    - { name: water, amount: 900, unit: ml }
    - { name: lemon, amount: 4, unit: slice, note: 'Wheels, to garnish', isOptional: true }
  steps:
    - Halve the prunes, feeling for pieces of pit, and simmer them in the water, covered, for 20 minutes.
    - Let the pan cool for 50 minutes, because hot liquid can blow the lid off a blender.
    - Blend the fruit with its liquid until smooth and push it through a sieve.
    - Stir in the lemon juice, chill for 1 hour and serve with a lemon wheel.
  servingTip: A small glass is a full serving; in cold weather it is good warmed, with a slice of toast.
  info: Made at home, prune juice tastes of caramel and dark plums, and lemon keeps it from being flat. It thickens over its five days in the refrigerator, so loosen it with water as you go.
  illustrationSpec:
    colors: ['#7D3B2C', '#451A1C']
    texture: cloudy
    garnishes: [lemon-wheel]

- id: fresh-guava-juice
  name: Fresh Guava Juice
  sourceId: traditional
  tags: [Juice, Tropical, Kid-friendly, Plant-based]
  glass: Tumbler
  servings: 2
  prepMinutes: 10
  ingredients:
    - { name: guava, amount: 300, unit: g, note: 'Ripe, pink if possible' }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: sugar, amount: 1.5, unit: tbsp }
    - { name: water, amount: 360, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 2, unit: slice, note: 'Wheels, to garnish', isOptional: true }
  steps:
    - Trim both ends from the guavas and quarter them without peeling.
    - Blend with the water and sugar on medium speed for 20 seconds, until the flesh is smooth but the seeds still rattle.
    - Rub through a fine sieve with a ladle, scraping the thick purée from its underside.
    - Stir in the lime juice and pour over ice, with a lime wheel on each glass.
  servingTip: Guava loves salty white cheese, so serve it with a cheese arepa or empanada.
  info: A guava is ready when it gives like a ripe pear and you can smell it across the kitchen. The seeds are as hard as gravel, which makes this one juice that always needs straining.
  illustrationSpec:
    colors: ['#FBAA9E', '#F17C7A']
    texture: creamy
    ice: cubed
    garnishes: [lime-wheel]
    effects: [straw]
