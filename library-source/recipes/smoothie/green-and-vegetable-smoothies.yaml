- id: green-smoothie
  name: Green Smoothie
  aliases: [Spinach Banana Smoothie]
  sourceId: traditional
  tags: [Green, Classic, Plant-based, Breakfast, Kid-friendly]
  glass: Jar
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: spinach, amount: 40, unit: g, note: Baby leaves }
    - { name: banana, amount: 120, unit: g, note: Sliced and frozen }
    - { name: mango, amount: 70, unit: g, note: Frozen chunks }
    - { name: almond milk, amount: 210, unit: ml }
    - { name: kiwi, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Blend only the spinach and almond milk for 30 seconds, until you have a green milk with no bits of leaf in it.
    - Add the banana and mango and blend for another 40 seconds, until thick and bright.
    - Pour into a jar and fit the kiwi slice onto the rim.
  servingTip: This is the one to offer a skeptic, since it tastes of banana and mango and hardly at all of spinach.
  info: Puréeing the leaves before the fruit goes in gets a smooth result from even a cheap blender. Swap in any yellow fruit you like, but know that red berries will turn it brown.
  illustrationSpec:
    colors: ['#A8D662', '#72B53C']
    texture: creamy
    garnishes: [kiwi]
    effects: [straw]

- id: kale-pineapple-smoothie
  name: Kale Pineapple Smoothie
  sourceId: traditional
  tags: [Green, Tropical, Plant-based]
  glass: Pint
  servings: 1
  prepMinutes: 7
  ingredients:
    - { name: kale, amount: 35, unit: g, note: Weighed without the stems }
    - { name: pineapple, amount: 160, unit: g, note: Frozen chunks }
    - { name: coconut water, amount: 210, unit: ml }
    - { name: banana, amount: 60, unit: g, note: Peeled }
    - { name: lime juice, amount: 2, unit: tsp }
    - { name: pineapple, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Rinse the kale well, pull out any thick ribs that remain and tear the leaves small.
    - Run it with the coconut water and lime juice on high for 1 minute, then rub a drop between your fingers to check for grit.
    - Add the frozen pineapple and the banana and blend for 45 seconds.
    - Pour into a pint glass and add the pineapple wedge.
  servingTip: It is at its best very cold, straight after a run or a bike ride.
  info: Kale has a cabbage bitterness that needs a fruit as sharp as pineapple to answer it. Flat, dark lacinato is gentler than the curly kind, and either blends finer after a night in the freezer.
  illustrationSpec:
    colors: ['#8CC650', '#4E9A34']
    texture: speckled
    garnishes: [pineapple]
    effects: [straw]

- id: avocado-spinach-smoothie
  name: Avocado Spinach Smoothie
  sourceId: traditional
  tags: [Green, Creamy, Plant-based]
  glass: Tumbler
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: avocado, amount: 70, unit: g, note: Ripe flesh }
    - { name: spinach, amount: 30, unit: g }
    - { name: apple juice, amount: 210, unit: ml, note: Chilled }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: ginger, amount: 3, unit: g, note: Grated }
    - { name: ice, amount: 60, unit: g }
    - { name: lime, amount: 1, unit: slice, note: 'Wheel, to garnish', isOptional: true }
  steps:
    - Whirl the apple juice, lime juice, ginger, spinach and ice for 40 seconds, until thin and deep green.
    - Cut any brown spots or strings out of the avocado, since they taste smoky and stale.
    - Add it and blend for 15 seconds, just until the drink turns pale and satiny.
    - Serve in a tumbler with the lime wheel.
  servingTip: Unlike most smoothies it barely separates, so a sealed jar can wait in the refrigerator until lunch.
  info: Avocado gives all the creaminess of banana with none of its flavor or sugar. What you taste is apple and lime, with a texture like cold custard.
  illustrationSpec:
    colors: ['#BBDD7C', '#8CC152']
    texture: creamy
    garnishes: [lime-wheel]
    effects: [straw]

- id: green-apple-celery-smoothie
  name: Green Apple Celery Smoothie
  sourceId: traditional
  tags: [Green, Refreshing, Plant-based]
  glass: Collins
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: green apple, amount: 140, unit: g, note: Cored and chopped }
    - { name: celery, amount: 60, unit: g, note: 'Plus a leafy stalk to garnish' }
    - { name: banana, amount: 70, unit: g, note: Sliced and frozen }
    - { name: parsley, amount: 5, unit: g, note: Leaves }
    - { name: apple juice, amount: 120, unit: ml, note: Chilled }
    - { name: lemon juice, amount: 2, unit: tsp }
  steps:
    - Run a peeler down the back of the celery to take off the strings, then slice it thinly.
    - Blend it with the apple juice, lemon juice, parsley and green apple for 75 seconds, until the peel is a fine speckle.
    - Add the banana and blend for 20 seconds, which binds the pulp to the juice.
    - Pour into a tall glass and plant the leafy stalk in it as a stirrer.
  servingTip: Eat a handful of walnuts with it and you have most of a Waldorf salad.
  info: Crisp, tart and faintly salty, this has more texture than a juice and is meant to. The pale inner ribs of celery are sweeter than the dark outer ones.
  illustrationSpec:
    colors: ['#CBE68A', '#9DCB55']
    texture: speckled
    garnishes: [celery]
    effects: [straw]

- id: cucumber-kiwi-smoothie
  name: Cucumber Kiwi Smoothie
  sourceId: original
  tags: [Green, Refreshing, Plant-based, Summer]
  glass: Collins
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: cucumber, amount: 130, unit: g, note: 'Thin-skinned, chilled' }
    - { name: kiwi, amount: 150, unit: g, note: 'Ripe, peeled' }
    - { name: mint, amount: 2, unit: g, note: Leaves }
    - { name: agave syrup, amount: 1, unit: tbsp }
    - { name: water, amount: 30, unit: ml }
    - { name: ice, amount: 80, unit: g }
  steps:
    - Cut a round of cucumber for the glass and taste another. If the skin is bitter, peel the rest before chopping it.
    - Blend the cucumber with the water, agave, mint and ice for 40 seconds, to a fine green slush.
    - Add the kiwi and pulse until the flesh disappears and the seeds hang evenly through the drink.
    - Pour right away and add the cucumber round.
  servingTip: Reach for it in a heat wave, or beside a fiery noodle salad.
  info: Closer to a slush than to a meal, this gets nearly all its liquid from the cucumber. Hard kiwis are harshly sour, so leave them in a bag with an apple until they yield to your thumb.
  illustrationSpec:
    colors: ['#BEE487', '#84C44E']
    texture: frozen
    garnishes: [cucumber]
    inclusions: [seeds]
    effects: [straw]

- id: matcha-smoothie
  name: Matcha Smoothie
  sourceId: traditional
  tags: [Green, Creamy, Breakfast, Plant-based]
  glass: Can glass
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: matcha, amount: 1.5, unit: tsp }
    - { name: banana, amount: 130, unit: g, note: Sliced and frozen }
    - { name: soy milk, amount: 240, unit: ml }
    - { name: spinach, amount: 15, unit: g, note: For color, isOptional: true }
    - { name: maple syrup, amount: 2, unit: tsp }
  steps:
    - Pour the soy milk into the blender and sift nearly all of the matcha onto it, so that none cakes on the dry walls.
    - Add the maple syrup and spinach and blend for 20 seconds, until no dark specks of tea are left.
    - Add the banana and blend for 30 seconds, then pour and tap the last of the matcha over the top.
  servingTip: Treat it as breakfast and morning tea in one glass, since it has about as much caffeine as a small coffee.
  info: Culinary matcha is the right grade here, as its stronger bitterness carries through the banana. Powder that has faded to olive has gone stale and will taste of hay.
  illustrationSpec:
    colors: ['#B7D68A', '#86B556']
    texture: creamy
    dusting: matcha
    effects: [straw]

- id: mint-chip-smoothie
  name: Mint Chip Smoothie
  sourceId: traditional
  tags: [Green, Chocolate, Herbal, Plant-based, Dessert]
  glass: Jar
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: mint, amount: 6, unit: g, note: 'Leaves, plus a sprig to garnish' }
    - { name: cacao nibs, amount: 1, unit: tbsp }
    - { name: banana, amount: 140, unit: g, note: Sliced and frozen }
    - { name: spinach, amount: 25, unit: g }
    - { name: oat milk, amount: 210, unit: ml }
    - { name: cashews, amount: 20, unit: g }
    - { name: peppermint extract, unit: to_taste, isOptional: true }
  steps:
    - Blend the oat milk, cashews, spinach and mint leaves for 1 minute, until the nuts have vanished.
    - Add the banana and blend for 30 seconds. For a cooler, more candy-like mint, add peppermint extract by the drop.
    - Tip in most of the cacao nibs and blend for only 5 seconds, so that they crack into chips.
    - Pour, and top with the remaining nibs and the mint sprig.
  servingTip: Use a wide straw, and make it when an evening craving for ice cream strikes.
  info: Spinach is here purely for the ice cream parlor green. Nibs stay crisp in the cold, where chocolate chips would go waxy, though they are unsweetened and children may prefer grated chocolate.
  illustrationSpec:
    colors: ['#B4E0A0', '#7EC478']
    texture: speckled
    dusting: chocolate
    garnishes: [mint]
    effects: [straw]

- id: spirulina-smoothie
  name: Spirulina Smoothie
  sourceId: traditional
  tags: [Green, Tropical, Plant-based]
  glass: Tumbler
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: spirulina, amount: 1, unit: tsp }
    - { name: mango, amount: 120, unit: g, note: Frozen chunks }
    - { name: pineapple juice, amount: 180, unit: ml }
    - { name: banana, amount: 70, unit: g, note: Peeled }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: shredded coconut, amount: 1, unit: tsp, note: To top, isOptional: true }
  steps:
    - Make the fruit base first, blending the pineapple juice, lime juice, banana and mango for 40 seconds.
    - Add half of the spirulina, blend for 10 seconds and taste. Add the other half only if you would like more of it.
    - Pour into a tumbler and sprinkle the coconut over the dark surface.
  servingTip: Drink it through a straw, or check your teeth before you leave the house.
  info: This dried algae tastes of seaweed, which sharp tropical fruit hides much better than milk does. Buy a brand that is tested for contaminants, and keep the jar closed and dry.
  illustrationSpec:
    colors: ['#4FA672', '#1F7554']
    texture: creamy
    dusting: coconut
    effects: [straw]

- id: romaine-and-grape-smoothie
  name: Romaine and Grape Smoothie
  sourceId: original
  tags: [Green, Refreshing, Plant-based, Fruity]
  glass: Highball
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: romaine lettuce, amount: 70, unit: g }
    - { name: green grapes, amount: 180, unit: g, note: 'Seedless, frozen' }
    - { name: avocado, amount: 30, unit: g }
    - { name: water, amount: 90, unit: ml, note: Cold }
    - { name: lemon juice, amount: 2, unit: tsp }
    - { name: green grapes, amount: 3, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Wash the romaine leaf by leaf, cut off the white base, where the bitter sap is, and shred the rest.
    - Blend it with the water and lemon juice for 15 seconds. It collapses almost at once.
    - Add the avocado and frozen grapes and blend for 1 minute, until the grape skins are gone.
    - Serve with the fresh grapes on a pick.
  servingTip: Have it with a chicken sandwich, in place of the side salad.
  info: Romaine is the mildest green you can put in a blender, juicy and clean with none of the chalkiness of spinach. The small piece of avocado stops the drink from splitting into froth and water.
  illustrationSpec:
    colors: ['#D2EA96', '#A6D062']
    texture: frozen
    garnishes: [green-grape]
    effects: [straw]

- id: mango-cilantro-smoothie
  name: Mango Cilantro Smoothie
  sourceId: original
  tags: [Green, Herbal, Spicy, Tropical, Plant-based]
  glass: Tumbler
  servings: 1
  prepMinutes: 7
  ingredients:
    - { name: mango, amount: 180, unit: g, note: Frozen chunks }
    - { name: cilantro, amount: 10, unit: g, note: Leaves and tender stems }
    - { name: coconut water, amount: 180, unit: ml }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: jalapeño, amount: 4, unit: g, note: Seeded }
    - { name: chili-lime seasoning, unit: to_taste, note: For the rim, isOptional: true }
    - { name: lime, amount: 1, unit: piece, note: 'Wedge, for the rim', isOptional: true }
  steps:
    - Wipe the lime wedge around the lip of a tumbler and roll the lip in chili-lime seasoning.
    - Swish the cilantro in a bowl of water to shed its sand, then blend it with the coconut water, lime juice and jalapeño for 20 seconds.
    - Add the mango and blend for 40 seconds, until chartreuse.
    - Pour without touching the rim, and serve with the wedge.
  servingTip: It belongs next to fish tacos or a plate of chilaquiles.
  info: All the makings of a mango salsa are here except the onion. Jalapeños vary a great deal, so touch a cut piece to your tongue before deciding how much goes in.
  illustrationSpec:
    colors: ['#D4DC4E', '#A4C232']
    texture: speckled
    rim: chili
    garnishes: [lime-wedge]

- id: zucchini-bread-smoothie
  name: Zucchini Bread Smoothie
  sourceId: original
  tags: [Green, Spiced, Nutty, Breakfast]
  glass: Jar
  servings: 1
  prepMinutes: 12
  ingredients:
    - { name: zucchini, amount: 110, unit: g, note: Sliced and frozen }
    - { name: walnuts, amount: 20, unit: g }
    - { name: rolled oats, amount: 20, unit: g }
    - { name: milk, amount: 210, unit: ml }
    - { name: banana, amount: 60, unit: g, note: Peeled }
    - { name: maple syrup, amount: 1, unit: tbsp }
    - { name: ground cinnamon, amount: 0.5, unit: tsp }
  steps:
    - Toast the walnuts and oats in a dry skillet for 4 minutes, until they smell like baking, and cool them on a plate for 5 minutes.
    - Keep a walnut back, and grind the rest with the oats and cinnamon in the blender for 10 seconds.
    - Add the milk, maple syrup, banana and zucchini and blend for 1 minute, until only green pinpoints show.
    - Crumble the last walnut over the top.
  servingTip: Remember it in late summer, when the garden is producing faster than you can bake.
  info: Frozen zucchini turns creamy and tastes of almost nothing, leaving the toasted nuts and cinnamon to suggest the loaf. Nibble a slice before freezing, and throw out any squash that is strongly bitter, as it can make you ill.
  illustrationSpec:
    colors: ['#DDDFAE', '#BFC486']
    texture: speckled
    dusting: nuts
    effects: [straw]

- id: carrot-cake-smoothie
  name: Carrot Cake Smoothie
  sourceId: traditional
  tags: [Spiced, Creamy, Breakfast, Kid-friendly]
  glass: Jar
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: carrot, amount: 90, unit: g, note: Peeled }
    - { name: banana, amount: 90, unit: g, note: Sliced and frozen }
    - { name: pineapple, amount: 50, unit: g, note: Frozen chunks }
    - { name: milk, amount: 180, unit: ml }
    - { name: cream cheese, amount: 25, unit: g }
    - { name: maple syrup, amount: 2, unit: tsp }
    - { name: ground cinnamon, amount: 0.5, unit: tsp }
    - { name: pecans, amount: 2, unit: tsp, note: 'Chopped, to top', isOptional: true }
  steps:
    - Grate the carrot on the fine side of a box grater, because most blenders leave chunks of it as grit.
    - Blend it with the milk, cream cheese, maple syrup and cinnamon for 1 minute, until the milk is bright orange.
    - Add the banana and pineapple and blend for 40 seconds.
    - Top with the pecans and serve right away, before the pineapple can turn the milk bitter.
  servingTip: Split it between small glasses for children at an Easter breakfast.
  info: It is the spoonful of cream cheese that makes this read as frosted cake. Leftover plain steamed carrots, cold from the refrigerator, give an even smoother drink.
  illustrationSpec:
    colors: ['#FCBE7E', '#F29846']
    texture: speckled
    dusting: nuts
    effects: [straw]

- id: pumpkin-pie-smoothie
  name: Pumpkin Pie Smoothie
  sourceId: traditional
  tags: [Spiced, Fall, Yogurt, Breakfast, Kid-friendly]
  glass: Can glass
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: pumpkin purée, amount: 100, unit: g, note: Chilled }
    - { name: banana, amount: 100, unit: g, note: Sliced and frozen }
    - { name: pumpkin pie spice, amount: 0.75, unit: tsp }
    - { name: milk, amount: 150, unit: ml }
    - { name: Greek yogurt, amount: 60, unit: g }
    - { name: maple syrup, amount: 1, unit: tbsp }
    - { name: cinnamon stick, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Mash most of the pumpkin pie spice into the pumpkin purée with the maple syrup, so that it does not float in dusty clumps.
    - Blend the spiced pumpkin with the milk, yogurt and banana for 40 seconds, until it falls in a thick ribbon.
    - Pour, sprinkle with the remaining spice and slide in the cinnamon stick.
  servingTip: Put out a couple of gingersnaps for dipping, to play the part of the crust.
  info: Make sure the can says pure pumpkin, since pie filling is already sweetened and spiced. Freeze what is left in an ice cube tray, and the next glass will be thicker still.
  illustrationSpec:
    colors: ['#F5BC72', '#E39440']
    texture: creamy
    dusting: cinnamon
    garnishes: [cinnamon-stick]
    effects: [straw]

- id: beet-berry-smoothie
  name: Beet Berry Smoothie
  sourceId: traditional
  tags: [Berry, Plant-based, Citrus]
  glass: Highball
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: beet, amount: 70, unit: g, note: 'Cooked, peeled and cold' }
    - { name: raspberries, amount: 60, unit: g, note: Frozen }
    - { name: strawberries, amount: 80, unit: g, note: Frozen }
    - { name: orange juice, amount: 180, unit: ml }
    - { name: orange, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Quarter the beet on a plate, which will not stain the way a cutting board does.
    - Purée it with the orange juice for 30 seconds, until perfectly smooth.
    - Add the raspberries and strawberries and blend for 40 seconds, to a deep ruby.
    - Pour with care and set the orange wedge on the rim.
  servingTip: Goat cheese on toast is a natural partner.
  info: Raspberry and orange lift the earthiness of beet and leave its sweetness. Vacuum-packed cooked beets make this quick, as long as they are not the kind packed in vinegar.
  illustrationSpec:
    colors: ['#D42E68', '#9C1048']
    texture: speckled
    garnishes: [orange-wedge]
    effects: [straw]

- id: sweet-potato-smoothie
  name: Sweet Potato Smoothie
  sourceId: original
  tags: [Creamy, Spiced, Plant-based, Fall, Make ahead]
  glass: Tumbler
  servings: 2
  prepMinutes: 130
  ingredients:
    - { name: sweet potato, amount: 280, unit: g, note: Orange-fleshed }
    - { name: oat milk, amount: 360, unit: ml }
    - { name: pecans, amount: 30, unit: g }
    - { name: dates, amount: 40, unit: g, note: Pitted }
    - { name: orange juice, amount: 60, unit: ml }
    - { name: ice, amount: 120, unit: g }
    - { name: nutmeg, unit: to_taste, note: For grating }
  steps:
    - Prick the sweet potato and bake it at 200°C (400°F) for 50 minutes, until syrup bubbles from the holes.
    - Split it open to release the steam, then refrigerate for 1 hour.
    - Scoop the flesh into the blender with the oat milk, orange juice, pecans and dates and blend for 1 minute.
    - Add the ice, blend for 20 seconds more and grate plenty of nutmeg over each glass.
  servingTip: Bake an extra sweet potato at Sunday dinner, and Monday's breakfast is nearly made.
  info: Slow baking turns much of the starch to sugar, which boiling and microwaving do far less well. With orange, pecan and nutmeg, the result tastes like a Southern sweet potato pie.
  illustrationSpec:
    colors: ['#F8B87C', '#E88E4A']
    texture: creamy
    dusting: nutmeg
    effects: [straw]

- id: gazpacho-smoothie
  name: Gazpacho Smoothie
  sourceId: traditional
  tags: [Savory, Plant-based, Summer, Make ahead]
  glass: Rocks
  servings: 2
  prepMinutes: 85
  ingredients:
    - { name: tomatoes, amount: 450, unit: g, note: Very ripe }
    - { name: cucumber, amount: 100, unit: g, note: 'Peeled, plus slices to garnish' }
    - { name: red bell pepper, amount: 60, unit: g, note: Seeded }
    - { name: olive oil, amount: 30, unit: ml }
    - { name: white wine vinegar, amount: 2, unit: tsp }
    - { name: garlic, amount: 2, unit: g }
    - { name: salt, amount: 0.5, unit: tsp }
    - { name: black pepper, unit: to_taste, isOptional: true }
  steps:
    - Chop the tomatoes, cucumber, bell pepper and garlic, toss them with the salt and leave for 15 minutes to give up their juice.
    - Blend the vegetables and juice with the vinegar for 2 minutes.
    - With the motor running, pour in the olive oil in a thin stream, until the red turns to a creamy orange.
    - Pass it through a sieve and chill for 1 hour.
    - Stir, pour into short glasses and finish with black pepper and a cucumber slice.
  servingTip: Keep a pitcher in the refrigerator for up to two days and pour a glass when you come in from the heat.
  info: In Andalusia gazpacho is often drunk from a glass, and this breadless one is thin enough for that. The oil is what gives it body, so do not skimp. Use sherry vinegar if you have it.
  illustrationSpec:
    colors: ['#F5824E', '#E4552E']
    texture: creamy
    dusting: pepper
    garnishes: [cucumber]

- id: cauliflower-berry-smoothie
  name: Cauliflower Berry Smoothie
  sourceId: original
  tags: [Berry, Creamy, Plant-based, Make ahead]
  glass: Can glass
  servings: 1
  prepMinutes: 40
  ingredients:
    - { name: cauliflower, amount: 80, unit: g, note: Small florets }
    - { name: mixed berries, amount: 140, unit: g, note: Frozen }
    - { name: almond milk, amount: 210, unit: ml }
    - { name: almond butter, amount: 1, unit: tbsp }
    - { name: maple syrup, amount: 1, unit: tbsp }
    - { name: vanilla extract, amount: 0.5, unit: tsp }
    - { name: raspberries, amount: 2, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Steam the cauliflower for 5 minutes, until barely tender. Overcooking brings out a cabbage smell.
    - Rinse it cold, pat it dry and freeze it on a plate for 30 minutes.
    - Blend it with the almond milk, almond butter, maple syrup and vanilla for 30 seconds, until it looks like cream.
    - Add the mixed berries, blend for 45 seconds and top the glass with the raspberries.
  servingTip: Steam and freeze a whole head at once, and you are set for a week of mornings.
  info: Here is a thick smoothie for anyone who cannot stand banana. Lightly steamed cauliflower disappears behind the berries, although raw cauliflower certainly does not.
  illustrationSpec:
    colors: ['#C887B6', '#9E5494']
    texture: speckled
    garnishes: [raspberry]
    effects: [straw]

- id: moringa-smoothie
  name: Moringa Smoothie
  sourceId: original
  tags: [Green, Tropical, Creamy]
  glass: Tumbler
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: moringa powder, amount: 1, unit: tsp }
    - { name: pineapple, amount: 110, unit: g, note: Frozen chunks }
    - { name: banana, amount: 90, unit: g, note: Peeled }
    - { name: coconut milk, amount: 60, unit: ml }
    - { name: water, amount: 120, unit: ml, note: Cold }
    - { name: honey, amount: 2, unit: tsp }
    - { name: lime, amount: 1, unit: piece, note: 'Wedge, to serve', isOptional: true }
  steps:
    - Work the moringa and honey into a paste with a splash of the water, pressing out the lumps.
    - Rinse the paste into the blender with the remaining water and add the coconut milk, banana and pineapple.
    - Blend for 50 seconds, until it is an even moss green.
    - Serve with the lime wedge, to squeeze in if the leaf tastes too grassy.
  servingTip: A warm pandesal or any soft, slightly sweet roll suits it.
  info: Moringa leaves are an everyday vegetable in South India and in the Philippines, where they are called malunggay. Dried, they taste like matcha with a nip of radish, and coconut milk rounds that off.
  illustrationSpec:
    colors: ['#B5CC6A', '#84A63E']
    texture: creamy
    garnishes: [lime-wedge]
    effects: [straw]
