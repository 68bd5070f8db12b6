- id: homemade-kefir
  name: Homemade Kefir
  sourceId: traditional
  tags: [Fermented, Yogurt, Classic, Make ahead, Breakfast]
  glass: Jar
  servings: 2
  prepMinutes: 600
  ingredients:
    - { name: whole milk, amount: 500, unit: ml, note: Pasteurized }
    - { name: kefir grains, amount: 15, unit: g }
    - { name: blueberries, amount: 6, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Put the kefir grains in a very clean glass jar, pour in the milk and rest the lid on top without tightening it.
    - Leave out of the sun at about 21°C (70°F) for 24 hours, until it wobbles like thin yogurt and smells cleanly sour.
    - Stir, then pour through a nylon or stainless steel sieve, nudging the grains gently with a spatula.
    - Move the unrinsed grains to a clean jar for the next batch.
    - Chill the kefir for 2 hours, whisk it smooth and serve with a few blueberries.
  servingTip: Strain it at the same time each morning, and drink yesterday's cold batch while you do.
  info: Allow a full day for this culture from the Caucasus, and less in a warm kitchen. Pockets of clear whey only mean that it has gone a little far. Discard both kefir and grains if you see fuzzy mold or pink patches, or if it smells rotten.
  illustrationSpec:
    colors: ['#FFFDF6', '#F4EFDF']
    texture: creamy
    garnishes: [blueberry]

- id: berry-kefir
  name: Berry Kefir
  sourceId: traditional
  tags: [Fermented, Yogurt, Berry, Breakfast, Kid-friendly]
  glass: Can glass
  servings: 2
  prepMinutes: 25
  ingredients:
    - { name: kefir, amount: 480, unit: ml, note: 'Plain, cold' }
    - { name: mixed berries, amount: 180, unit: g, note: Fresh or frozen }
    - { name: honey, amount: 1.5, unit: tbsp }
    - { name: vanilla extract, amount: 0.25, unit: tsp }
    - { name: raspberries, amount: 4, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Cook the mixed berries and honey in a small pan for 6 minutes, crushing them, until loose and jammy.
    - Rub through a sieve into a large jar, add the vanilla and cool for 15 minutes, since hot fruit would split the kefir.
    - Pour in the kefir, close the jar and shake for 10 seconds.
    - Divide between glasses and top with the raspberries.
  servingTip: Decant it into small bottles for the next three days' lunch boxes, with an ice pack alongside.
  info: A quick compote gives a deeper color and rounder flavor than raw fruit, and it leaves no seeds. Shaking rather than blending keeps the kefir thick.
  illustrationSpec:
    colors: ['#E6A3C6', '#C568A0']
    texture: creamy
    garnishes: [raspberry]
    effects: [straw]

- id: cucumber-dill-kefir
  name: Cucumber Dill Kefir
  sourceId: traditional
  tags: [Fermented, Yogurt, Savory, Herbal, Summer]
  glass: Highball
  servings: 2
  prepMinutes: 28
  ingredients:
    - { name: kefir, amount: 400, unit: ml }
    - { name: cucumber, amount: 150, unit: g, note: Plus slices to garnish }
    - { name: dill, amount: 5, unit: g, note: Finely chopped }
    - { name: garlic, amount: 2, unit: g, isOptional: true }
    - { name: water, amount: 90, unit: ml, note: Cold }
    - { name: salt, amount: 0.25, unit: tsp }
    - { name: black pepper, unit: to_taste }
  steps:
    - Grate the cucumber finely into a pitcher, keeping all of its juice.
    - Mash the garlic to a paste with the salt and stir it in with the dill, kefir and water.
    - Refrigerate for 20 minutes, so that the dill flavors all of it.
    - Stir, pour, and finish with black pepper and a slice of cucumber.
  servingTip: With dark bread and radishes, it is lunch on a day too hot for cooking.
  info: Think of Bulgaria's tarator soup, made thin enough for a glass. Grating leaves a pleasant crunch that a blender would turn to foam. Drink it the same day, before the garlic takes over.
  illustrationSpec:
    colors: ['#F1F7E2', '#D6E8BC']
    texture: speckled
    dusting: pepper
    garnishes: [cucumber]

- id: ayran
  name: Ayran
  sourceId: traditional
  tags: [Yogurt, Savory, Classic, Regional, Refreshing]
  glass: Copper mug
  servings: 2
  prepMinutes: 4
  ingredients:
    - { name: yogurt, amount: 300, unit: g, note: 'Whole-milk, the sourer the better' }
    - { name: water, amount: 300, unit: ml, note: Very cold }
    - { name: salt, amount: 0.5, unit: tsp }
    - { name: mint, amount: 2, unit: piece, note: 'Sprigs, to garnish', isOptional: true }
  steps:
    - Put the yogurt in a blender with any whey from the tub, and add the water and salt.
    - Blend on high for 40 seconds, until a deep layer of bubbles stands on top.
    - Pour from a height into cold mugs, spoon the remaining froth over them and add the mint.
  servingTip: Drink it with kebabs, lahmacun or anything else that comes hot from the grill or oven.
  info: Turkey's everyday table drink is only as good as its yogurt, and a tub near its date has the right tang. The town of Susurluk is famous for serving it under a mound of foam. If yours is Greek yogurt, thin it with extra water until it pours like milk.
  illustrationSpec:
    colors: ['#FFFEF9', '#F3F1E6']
    texture: creamy
    topping: foam
    garnishes: [mint]

- id: doogh
  name: Doogh
  sourceId: traditional
  tags: [Yogurt, Sparkling, Savory, Herbal, Regional]
  glass: Collins
  servings: 2
  prepMinutes: 15
  ingredients:
    - { name: yogurt, amount: 240, unit: g, note: Whole-milk }
    - { name: soda water, amount: 360, unit: ml, note: Chilled }
    - { name: dried mint, amount: 1, unit: tsp }
    - { name: salt, amount: 0.5, unit: tsp }
    - { name: ice, unit: to_taste }
    - { name: dried rose petals, unit: to_taste, note: To garnish, isOptional: true }
    - { name: mint, amount: 2, unit: piece, note: 'Sprigs, to garnish', isOptional: true }
  steps:
    - Rub the dried mint to a powder between your palms, over a roomy pitcher.
    - Whisk in the yogurt and salt until completely smooth and let it stand for 10 minutes to soften the mint.
    - Loosen it with a splash of the soda water, then stir in the rest slowly, as it rises fast.
    - Pour over ice and top with crumbled rose petals and fresh mint.
  servingTip: It is the proper partner for chelow kabab, with its buttered rice and sumac.
  info: Iran's doogh traditionally got its sparkle from a few days of fermentation, and soda water is the usual shortcut. Dried mint is not a compromise here; its dusky flavor is the one the drink is known for.
  illustrationSpec:
    colors: ['#FBFDF5', '#E9F0DD']
    texture: speckled
    ice: cubed
    dusting: rose-petals
    garnishes: [mint]
    effects: [bubbles]

- id: masala-chaas
  name: Masala Chaas
  aliases: [Spiced Buttermilk]
  sourceId: traditional
  tags: [Yogurt, Savory, Spiced, Regional, Summer]
  glass: Tumbler
  servings: 2
  prepMinutes: 8
  ingredients:
    - { name: yogurt, amount: 200, unit: g }
    - { name: cumin seeds, amount: 1, unit: tsp }
    - { name: black salt, amount: 0.5, unit: tsp }
    - { name: cilantro, amount: 4, unit: g, note: Finely chopped }
    - { name: mint, amount: 2, unit: g, note: 'Finely chopped, plus sprigs to garnish' }
    - { name: green chili, amount: 2, unit: g, note: Minced, isOptional: true }
    - { name: water, amount: 400, unit: ml, note: Cold }
  steps:
    - Roast the cumin in a dry pan for 2 minutes, until deep brown and smoky, and crush it coarsely.
    - Churn the yogurt, water and black salt by spinning a whisk between your palms for 1 minute, until thin and bubbly.
    - Stir in the cilantro, mint, chili and most of the cumin.
    - Pour into tumblers and finish with the remaining cumin and a mint sprig.
  servingTip: Serve it at the end of a midday thali, as is the habit in Gujarat.
  info: Chaas was originally the liquid left from churning yogurt into butter, and it should be much thinner than a lassi. Black salt smells of sulfur in the jar but turns savory and mellow in the glass.
  illustrationSpec:
    colors: ['#F8FAEA', '#E3EBC8']
    texture: speckled
    dusting: pepper
    garnishes: [mint]

- id: sambharam
  name: Sambharam
  sourceId: traditional
  tags: [Yogurt, Spicy, Savory, Regional, Refreshing]
  glass: Rocks
  servings: 2
  prepMinutes: 35
  ingredients:
    - { name: yogurt, amount: 150, unit: g, note: Sour }
    - { name: curry leaves, amount: 10, unit: piece, note: Fresh }
    - { name: ginger, amount: 10, unit: g, note: Plus slices to garnish }
    - { name: green chili, amount: 4, unit: g }
    - { name: salt, amount: 0.25, unit: tsp }
    - { name: water, amount: 420, unit: ml, note: Cold }
  steps:
    - Bruise the ginger, chili and curry leaves with the salt in a mortar, leaving them in large pieces.
    - Beat the yogurt until smooth and thin it gradually with the water.
    - Stir in the crushed aromatics and refrigerate for 30 minutes.
    - Stir again and pour, through a strainer if you want it smooth. Garnish with a slice of ginger.
  servingTip: Ladle it from a clay pot if you have one, after a meal of rice and fish curry.
  info: Kerala's buttermilk is almost as thin as water and gets all of its flavor from fresh aromatics, with no dry spice. It closes the Onam feast and is handed out at roadsides in the hot season. Some cooks add a crushed shallot.
  illustrationSpec:
    colors: ['#FBFCF0', '#EAEFD3']
    texture: speckled
    garnishes: [ginger]

- id: pink-beet-kefir
  name: Pink Beet Kefir
  sourceId: traditional
  tags: [Fermented, Yogurt, Savory, Regional, Summer]
  glass: Tumbler
  servings: 2
  prepMinutes: 38
  ingredients:
    - { name: kefir, amount: 420, unit: ml }
    - { name: beet, amount: 100, unit: g, note: 'Cooked, peeled and cold' }
    - { name: cucumber, amount: 80, unit: g, note: 'Peeled, plus slices to garnish' }
    - { name: pickle brine, amount: 30, unit: ml }
    - { name: dill, amount: 3, unit: g, note: Finely chopped }
    - { name: scallion, amount: 5, unit: g, note: 'Green part, minced' }
    - { name: salt, unit: to_taste }
  steps:
    - Blend the beet, cucumber and pickle brine with a little of the kefir for 40 seconds, until smooth.
    - Stir in the remaining kefir by hand, then the dill and scallion, which would muddy the pink if blended.
    - Chill for 30 minutes, while the color deepens, and then salt it to taste.
    - Pour into tumblers and put a cucumber slice on each rim.
  servingTip: Put hot boiled potatoes with dill on the side, as Lithuanians always do.
  info: This is a drinkable form of šaltibarščiai, the shocking-pink cold soup of Lithuanian summers. Jarred pickled beets can stand in for the cooked ones, with their own liquid replacing the brine.
  illustrationSpec:
    colors: ['#F77FB4', '#E5468F']
    texture: creamy
    garnishes: [cucumber]

- id: ragi-ambli
  name: Ragi Ambli
  sourceId: traditional
  tags: [Yogurt, Savory, Regional, Breakfast]
  glass: Tumbler
  servings: 2
  prepMinutes: 45
  ingredients:
    - { name: ragi flour, amount: 30, unit: g }
    - { name: buttermilk, amount: 240, unit: ml, note: Cold }
    - { name: curry leaves, amount: 6, unit: piece, note: Finely shredded }
    - { name: scallion, amount: 15, unit: g, note: Minced }
    - { name: ground cumin, amount: 0.25, unit: tsp }
    - { name: salt, amount: 0.25, unit: tsp }
    - { name: water, amount: 400, unit: ml }
    - { name: green chili, amount: 2, unit: piece, note: To serve, isOptional: true }
  steps:
    - Whisk the ragi flour into the cold water in a saucepan until there is not a single lump.
    - Bring to a simmer, stirring constantly, and cook for 6 minutes, until glossy, darker and free of any raw flour taste.
    - Cool for 30 minutes, stirring occasionally to prevent a skin.
    - Whisk in the buttermilk, salt and cumin, then stir in the scallion and curry leaves.
    - Pour into tumblers and serve each with a green chili to bite between sips.
  servingTip: Have it as a hot-weather breakfast with a spoonful of mango pickle.
  info: Farm workers in Karnataka have long started the day on this earthy, tangy finger millet drink, usually with raw onion in it. The porridge must be cool before the buttermilk goes in, or it will curdle.
  illustrationSpec:
    colors: ['#DCC3B4', '#B99683']
    texture: speckled
    garnishes: [green-chili]

- id: koldskal
  name: Koldskål
  sourceId: traditional
  tags: [Yogurt, Sweet, Regional, Summer, Kid-friendly]
  glass: Rocks
  servings: 3
  prepMinutes: 70
  ingredients:
    - { name: buttermilk, amount: 500, unit: ml }
    - { name: yogurt, amount: 200, unit: g, note: Whole-milk }
    - { name: vanilla bean, amount: 0.5, unit: piece }
    - { name: lemon, amount: 0.5, unit: piece, note: Zest only }
    - { name: lemon juice, amount: 15, unit: ml }
    - { name: sugar, amount: 45, unit: g }
    - { name: speculoos cookies, amount: 3, unit: piece, note: To top, isOptional: true }
    - { name: strawberries, amount: 3, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Scrape the vanilla seeds into the sugar, grate in the lemon zest and rub together until the seeds no longer clump.
    - Whisk in the yogurt, then the buttermilk and lemon juice.
    - Refrigerate for 1 hour and whisk again to raise a light froth.
    - Pour into wide glasses, crumble the cookies over at the last second and add a strawberry.
  servingTip: Danes have it as an afternoon treat or even as supper on the warmest days, with a spoon for the crumbs.
  info: The name means cold bowl, and it tastes like liquid lemon cheesecake. Older recipes beat in raw egg yolks, which this everyday version leaves out. The proper topping is kammerjunkere, small twice-baked cookies, if you can find them.
  illustrationSpec:
    colors: ['#FFFBE8', '#FAF0C8']
    texture: creamy
    dusting: crumbs
    garnishes: [strawberry, speculoos]

- id: solkadhi
  name: Solkadhi
  sourceId: traditional
  tags: [Savory, Sour, Regional, After dinner, Plant-based]
  glass: Small glass
  servings: 4
  prepMinutes: 70
  ingredients:
    - { name: dried kokum, amount: 20, unit: g }
    - { name: coconut milk, amount: 300, unit: ml }
    - { name: green chili, amount: 3, unit: g }
    - { name: garlic, amount: 3, unit: g }
    - { name: hot water, amount: 180, unit: ml }
    - { name: water, amount: 180, unit: ml, note: Cold }
    - { name: salt, unit: to_taste }
    - { name: cilantro, amount: 3, unit: g, note: 'Finely chopped, to garnish', isOptional: true }
  steps:
    - Soak the kokum in the hot water for 30 minutes, then knead it with your fingers until the liquid is deep crimson.
    - Pound the chili and garlic, stir them in and strain everything into a pitcher, pressing hard.
    - Whisk in the coconut milk and cold water. Taste before adding salt, because kokum is often packed with it.
    - Chill for 30 minutes, stir and pour into small glasses with a pinch of cilantro.
  servingTip: Drink it after fried fish and a fiery curry, or pour it over the last of the rice.
  info: On India's Konkan coast this takes the place of buttermilk, tangy and creamy with no dairy in it. The pink comes from the kokum alone, and older fruit gives a browner shade. Do not heat it once the coconut is in, or it will split.
  illustrationSpec:
    colors: ['#F8D0D8', '#EBA0B4']
    texture: speckled
