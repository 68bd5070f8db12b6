- id: green-juice
  name: Green Juice
  sourceId: traditional
  tags: [Juice, Green, Classic, Breakfast, Plant-based]
  glass: Highball
  servings: 1
  prepMinutes: 10
  ingredients:
    - { name: kale, amount: 50, unit: g }
    - { name: green apple, amount: 180, unit: g, note: Cored }
    - { name: cucumber, amount: 150, unit: g }
    - { name: celery, amount: 80, unit: g, note: Plus a leafy stalk to garnish }
    - { name: ginger, amount: 8, unit: g }
    - { name: lemon juice, amount: 15, unit: ml }
  steps:
    - Wash the produce well, and cut the apple, cucumber and celery to fit the chute of your juicer.
    - Roll the kale into tight bundles and feed them in with the ginger, following each with a piece of apple to push it through.
    - Finish with the celery and cucumber, whose watery juice rinses the last of the green from the screen.
    - Stir in the lemon juice, pour into a tall glass and add a leafy stalk.
  servingTip: Start with produce straight from the refrigerator, since greens taste much milder cold.
  info: This is the juice bar standard, grassy and crisp with just enough apple to round it off. Without a juicer, blend everything with a splash of water and squeeze it through a cloth.
  illustrationSpec:
    colors: ['#8CC653', '#3F8F35']
    texture: cloudy
    garnishes: [celery]

- id: celery-juice
  name: Celery Juice
  sourceId: traditional
  tags: [Juice, Green, Savory, Plant-based]
  glass: Collins
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: celery, amount: 450, unit: g, note: Cold }
    - { name: lemon juice, amount: 2, unit: tsp, isOptional: true }
  steps:
    - Pull the celery stalks apart and rinse out the soil that collects at their bases.
    - Strip off the dark outer leaves, which are bitter, and set aside a pale stalk from the heart.
    - Chop the rest into short lengths so that the strings cannot wrap around the machine, and run them through a juicer.
    - Strain into a glass, sharpen with the lemon juice if you like and stir with the reserved stalk.
  servingTip: Its clean, faintly salty taste suits a savory breakfast of eggs or smoked salmon on rye.
  info: With only one ingredient, the shopping matters most. Tight, pale green bunches that snap loudly give sweet juice, while dark or rubbery ones taste harsh.
  illustrationSpec:
    colors: ['#CDE68F', '#9BCB5B']
    texture: cloudy
    garnishes: [celery]

- id: carrot-juice
  name: Carrot Juice
  sourceId: traditional
  tags: [Juice, Classic, Breakfast, Kid-friendly, Plant-based]
  glass: Tumbler
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: carrot, amount: 500, unit: g }
    - { name: lemon juice, amount: 1, unit: tsp }
    - { name: salt, unit: to_taste, isOptional: true }
    - { name: mint, amount: 1, unit: piece, note: 'Sprig, to garnish', isOptional: true }
  steps:
    - Scrub the carrots and cut off the tops, along with any green shoulders. Peel only the old, thick-skinned ones.
    - Feed them into a juicer thick end first, pressing gently so that the pulp comes out dry.
    - Stir in the lemon juice and a few grains of salt, then pour and garnish with the mint.
  servingTip: Have it within the hour, with a bran muffin or a slice of buttered walnut bread.
  info: Bite a carrot before you start, because the juice will taste exactly like it. Roots pulled after the first cold nights of fall are the sweetest of the year.
  illustrationSpec:
    colors: ['#FB9A36', '#EE6F14']
    texture: cloudy
    garnishes: [mint]
    effects: [straw]

- id: carrot-orange-ginger-juice
  name: Carrot Orange Ginger Juice
  sourceId: traditional
  tags: [Juice, Citrus, Spiced, Breakfast, Plant-based]
  glass: Highball
  servings: 1
  prepMinutes: 10
  ingredients:
    - { name: carrot, amount: 300, unit: g, note: Scrubbed }
    - { name: orange, amount: 300, unit: g }
    - { name: ginger, amount: 12, unit: g }
  steps:
    - Cut a wheel from the orange for the rim, then slice the peel and white pith off the rest and quarter it.
    - Put the ginger through the juicer first, so that everything after it rinses its heat into the juice.
    - Alternate soft orange with hard carrot, which keeps the screen from clogging.
    - Stir until the color is even, pour and set the wheel on the glass.
  servingTip: Pour it in place of plain orange juice on a dark winter morning, next to a bowl of oatmeal.
  info: Orange gives carrot the acidity that it lacks, and ginger leaves a warm prickle at the back of the throat. Leave the peel out of the machine, as its oil quickly takes over.
  illustrationSpec:
    colors: ['#FFB238', '#F5821C']
    texture: cloudy
    garnishes: [orange-wheel]

- id: beet-juice
  name: Beet Juice
  aliases: [Beetroot Juice]
  sourceId: traditional
  tags: [Juice, Iced, Plant-based]
  glass: Rocks
  servings: 1
  prepMinutes: 10
  ingredients:
    - { name: beet, amount: 280, unit: g, note: Raw }
    - { name: lemon juice, amount: 15, unit: ml }
    - { name: water, amount: 60, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: slice, note: 'Wheel, to garnish', isOptional: true }
  steps:
    - Peel the beets on a board that you can scrub, and cut them into narrow wedges.
    - Drop the wedges into a juicer one at a time, since they are dense enough to stall the motor.
    - Skim off the pink froth and stir in the water and lemon juice.
    - Pour over ice and hang the lemon wheel on the rim.
  servingTip: Sip it slowly from a short glass, with goat cheese on crackers.
  info: Much of a beet's muddy flavor is in the skin, so peeling leaves a sweeter, cleaner juice. Raw beet can scratch the throat when it is drunk straight, which is why this one is thinned with water.
  illustrationSpec:
    colors: ['#B01C55', '#6C0C35']
    texture: cloudy
    ice: cubed
    garnishes: [lemon-wheel]

- id: abc-juice
  name: ABC Juice
  aliases: [Apple Beet Carrot Juice]
  sourceId: traditional
  tags: [Juice, Fruity, Breakfast, Plant-based]
  glass: Can glass
  servings: 1
  prepMinutes: 10
  ingredients:
    - { name: apple, amount: 250, unit: g }
    - { name: beet, amount: 90, unit: g, note: Raw }
    - { name: carrot, amount: 200, unit: g }
    - { name: lime juice, amount: 2, unit: tsp, isOptional: true }
  steps:
    - Core the apples and save a thin slice. Peel the beet, scrub the carrots and cut everything into chunks.
    - Run the beet through a juicer, then the apple, and end with the carrots, which scour the red from the machine.
    - Stir and taste, adding the lime juice if it seems too sweet.
    - Pour into a cold glass and notch the apple slice onto the rim.
  servingTip: Offer this one first to anyone who doubts that they like vegetable juice.
  info: Named for its three initials, it is a fixture of juice stalls in India, Malaysia and Singapore. The beet is the smallest share on purpose, since a little of it colors and flavors the whole glass.
  illustrationSpec:
    colors: ['#D43A45', '#961737']
    texture: cloudy
    garnishes: [apple]
    effects: [straw]

- id: fresh-tomato-juice
  name: Fresh Tomato Juice
  sourceId: traditional
  tags: [Juice, Savory, Summer, Make ahead, Plant-based]
  glass: Tumbler
  servings: 4
  prepMinutes: 160
  ingredients:
    - { name: tomato, amount: 1400, unit: g, note: Very ripe }
    - { name: celery, amount: 80, unit: g, note: Plus leafy stalks to garnish }
    - { name: lemon juice, amount: 15, unit: ml }
    - { name: sugar, amount: 2, unit: tsp }
    - { name: salt, amount: 0.75, unit: tsp }
    - { name: black pepper, unit: to_taste }
  steps:
    - Core and roughly chop the tomatoes, slice the celery and put both in a stainless steel pot with the salt and sugar.
    - Crush with a potato masher over medium heat, then simmer for 20 minutes, until soupy.
    - Work it through a food mill or sieve until only skins and seeds remain.
    - Stir in the lemon juice and refrigerate for 2 hours.
    - Stir again, pour, and finish each glass with black pepper and a celery stalk.
  servingTip: Set a cold glass beside a grilled cheese sandwich, in place of the soup.
  info: Raw tomatoes make a thin pink juice that splits; a short simmer gives the familiar deep red body. It keeps for three days in the refrigerator, but this is not a recipe for canning.
  illustrationSpec:
    colors: ['#EA5238', '#C52D1E']
    texture: creamy
    dusting: pepper
    garnishes: [celery]

- id: garden-vegetable-juice
  name: Garden Vegetable Juice
  sourceId: traditional
  tags: [Juice, Savory, Brunch, Plant-based]
  glass: Jar
  servings: 2
  prepMinutes: 15
  ingredients:
    - { name: tomato, amount: 500, unit: g, note: Ripe }
    - { name: carrot, amount: 150, unit: g }
    - { name: celery, amount: 120, unit: g }
    - { name: red bell pepper, amount: 100, unit: g, note: Seeded }
    - { name: beet, amount: 40, unit: g, note: Peeled }
    - { name: spinach, amount: 20, unit: g }
    - { name: parsley, amount: 8, unit: g }
    - { name: salt, amount: 0.25, unit: tsp }
    - { name: lemon, amount: 2, unit: slice, note: Thick wedges }
    - { name: hot sauce, unit: to_taste, isOptional: true }
  steps:
    - Quarter the tomatoes and cut the carrot, celery, bell pepper and beet into pieces that fit your juicer.
    - Wad the spinach and parsley together and juice them between pieces of tomato.
    - Follow with the firm vegetables, then pass any wet pulp through a second time.
    - Whisk in the salt and a few drops of hot sauce, and serve with a lemon wedge to squeeze in.
  servingTip: Take it to work in a lidded jar, keep it cold and shake it up for lunch.
  info: This is a raw, brighter take on the canned tomato blend. Keep the leaves to a handful, or red and green will mix to brown; the piece of beet is there to hold the color.
  illustrationSpec:
    colors: ['#E2603A', '#B5332A']
    texture: creamy
    garnishes: [lemon-wedge]
    effects: [straw]

- id: cucumber-juice
  name: Cucumber Juice
  sourceId: traditional
  tags: [Juice, Refreshing, Green, Summer, Plant-based]
  glass: Collins
  servings: 1
  prepMinutes: 7
  ingredients:
    - { name: cucumber, amount: 350, unit: g }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: agave syrup, amount: 1, unit: tsp, isOptional: true }
    - { name: salt, unit: to_taste }
    - { name: ice, unit: to_taste }
  steps:
    - Trim the cucumber and taste the stem end, discarding it if it is bitter. Keep a slice for the rim and chop the rest.
    - Pulse in a blender with the lime juice and a pinch of salt until wet, then blend for 40 seconds.
    - Press through a fine sieve and sweeten with the agave syrup if you want it softer.
    - Pour over ice and add the cucumber slice.
  servingTip: Keep a glass within reach when you eat something fiery, such as a green curry.
  info: A cucumber is so watery that it needs neither a juicer nor added liquid. Leave the skin on thin English or Persian kinds for a jade color, but peel any that are waxed.
  illustrationSpec:
    colors: ['#C6E8A4', '#7FC46B']
    texture: cloudy
    ice: cubed
    garnishes: [cucumber]
    effects: [straw]

- id: jugo-verde
  name: Jugo Verde
  sourceId: traditional
  tags: [Juice, Green, Regional, Breakfast, Plant-based]
  glass: Pint
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: nopal, amount: 50, unit: g, note: Spines removed }
    - { name: pineapple, amount: 100, unit: g, note: 'Peeled, plus a wedge to garnish' }
    - { name: orange juice, amount: 240, unit: ml, note: Freshly squeezed }
    - { name: celery, amount: 40, unit: g }
    - { name: parsley, amount: 6, unit: g }
  steps:
    - Hold the nopal with tongs and scrape off any stray spines, then trim its edge, rinse it and dice it.
    - Chop the pineapple and celery and put them in a blender with the nopal, parsley and orange juice.
    - Blend on high for 1 minute, until frothy and evenly green.
    - Pour it unstrained into a big glass and add the pineapple wedge.
  servingTip: Drink it right away, before a plate of chilaquiles; the cactus makes it more slippery as it stands.
  info: Morning juice stands all over Mexico blend this to order. Nopal tastes like a tart green bean and gives the drink its body. Many vendors will make it with grapefruit juice if you ask.
  illustrationSpec:
    colors: ['#B4D44E', '#6FA832']
    texture: speckled
    garnishes: [pineapple]
    effects: [straw]

- id: jugo-vampiro
  name: Jugo Vampiro
  sourceId: traditional
  tags: [Juice, Regional, Citrus, Breakfast, Plant-based]
  glass: Highball
  servings: 1
  prepMinutes: 10
  ingredients:
    - { name: beet, amount: 100, unit: g, note: 'Raw, peeled' }
    - { name: orange juice, amount: 180, unit: ml, note: Freshly squeezed }
    - { name: celery, amount: 50, unit: g }
    - { name: carrot, amount: 120, unit: g }
    - { name: orange, amount: 1, unit: slice, note: 'Wheel, to garnish', isOptional: true }
  steps:
    - Pour the orange juice into a tall glass, pulp and all.
    - Cut up the beet, celery and carrot and put them through a juicer into a measuring cup.
    - Pour the dark juice slowly into the orange and watch it bleed through, then stir and add the orange wheel.
  servingTip: Pair it with a torta or a tamal for a market-style breakfast.
  info: The name of this Mexican street juice comes from its blood-red color. Orange leads, with beet as an earthy bass note, and it has nothing to do with the tequila drink called a Vampiro.
  illustrationSpec:
    colors: ['#CF2A48', '#860F2E']
    texture: cloudy
    garnishes: [orange-wheel]
    effects: [straw]

- id: fennel-apple-juice
  name: Fennel Apple Juice
  sourceId: original
  tags: [Juice, Herbal, Refreshing, Plant-based]
  glass: Wine glass
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: fennel bulb, amount: 160, unit: g, note: With stalks and fronds }
    - { name: green apple, amount: 220, unit: g, note: 'Cored, plus a slice to garnish' }
    - { name: lemon juice, amount: 7.5, unit: ml }
    - { name: ice, unit: to_taste }
  steps:
    - Split the fennel, rinse between its layers and cut it into wedges, along with the apple.
    - Put the lemon juice in the juicer's pitcher first, so that the apple juice lands in it and stays green.
    - Juice the fronds and stalks, then the bulb and apple in turns.
    - Strain over ice in a wine glass and tuck in the apple slice.
  servingTip: Serve it where you would a crisp white wine, with grilled fish or roast pork.
  info: Juiced fennel is gentler than you might expect, more cool and sweet than licorice. It is also a good use for the tough stalks left over from a salad.
  illustrationSpec:
    colors: ['#E1EFAE', '#B5D673']
    texture: cloudy
    ice: cubed
    garnishes: [green-apple]

- id: red-cabbage-and-pear-juice
  name: Red Cabbage and Pear Juice
  sourceId: original
  tags: [Juice, Fruity, Fall, Plant-based]
  glass: Rocks
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: red cabbage, amount: 120, unit: g }
    - { name: pear, amount: 260, unit: g, note: 'Firm, plus a slice to garnish' }
    - { name: lemon juice, amount: 15, unit: ml }
    - { name: ginger, amount: 5, unit: g }
    - { name: ice, unit: to_taste }
  steps:
    - Cut away the cabbage's white core, which is its most peppery part, and core and quarter the pears.
    - Feed the cabbage, ginger and pears through a juicer and pour over ice.
    - Add the lemon juice last and stir, watching the color turn from inky violet to magenta.
    - Garnish with the pear slice and drink it promptly.
  servingTip: Add the lemon at the table, so that whoever is drinking sees the color change.
  info: Red cabbage pigment responds to acid like litmus paper. The juice is sweet with a radish-like nip when fresh, but it begins to smell of cabbage within an hour, so never make it ahead.
  illustrationSpec:
    colors: ['#C84BA8', '#7E2384']
    texture: cloudy
    ice: cubed
    garnishes: [pear]

- id: red-pepper-and-carrot-juice
  name: Red Pepper and Carrot Juice
  sourceId: original
  tags: [Juice, Savory, Brunch, Plant-based]
  glass: Tumbler
  servings: 1
  prepMinutes: 10
  ingredients:
    - { name: red bell pepper, amount: 200, unit: g }
    - { name: carrot, amount: 220, unit: g, note: Scrubbed }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 1, unit: piece, note: 'Wedge, for the rim', isOptional: true }
    - { name: chili-lime seasoning, unit: to_taste, note: For the rim, isOptional: true }
  steps:
    - Wipe the lime wedge around the rim of a tumbler and roll it in the chili-lime seasoning.
    - Pull the stem, seeds and white ribs from the bell pepper and cut it into strips.
    - Put the strips through a juicer, then the carrots, and stir in the lime juice.
    - Fill the glass with ice, pour without wetting the rim and perch the wedge on top.
  servingTip: Bring it to the table with huevos rancheros or a breakfast burrito.
  info: A ripe red pepper gives a surprising amount of sweet, almost fruity juice. Yellow and orange ones work as well, but green peppers are unripe and make it bitter.
  illustrationSpec:
    colors: ['#F7762E', '#DE4019']
    texture: cloudy
    ice: cubed
    rim: chili
    garnishes: [lime-wedge]

- id: jamaican-carrot-juice
  name: Jamaican Carrot Juice
  sourceId: traditional
  tags: [Juice, Creamy, Regional, Spiced, Kid-friendly]
  glass: Tumbler
  servings: 4
  prepMinutes: 15
  ingredients:
    - { name: carrot, amount: 700, unit: g, note: Peeled and chopped }
    - { name: sweetened condensed milk, amount: 120, unit: ml }
    - { name: nutmeg, amount: 0.5, unit: tsp, note: 'Freshly grated, plus more to garnish' }
    - { name: milk, amount: 120, unit: ml }
    - { name: water, amount: 600, unit: ml, note: Cold }
    - { name: ginger, amount: 10, unit: g }
    - { name: vanilla extract, amount: 1, unit: tsp }
    - { name: ice, unit: to_taste }
  steps:
    - Blend the carrots and ginger with the water for 90 seconds, until they are a fine slurry.
    - Pour into a cheesecloth over a pitcher and wring until the pulp is pale and crumbly.
    - Whisk in the condensed milk, milk, nutmeg and vanilla, checking that nothing sticky is left on the bottom.
    - Serve over plenty of ice with a little more nutmeg on top.
  servingTip: In Jamaica it goes with Sunday dinner, beside brown stew chicken and rice and peas.
  info: Sweet and creamy, this tastes closer to carrot cake than to a juice bar order. The island's other version drops both milks in favor of lime juice and brown sugar.
  illustrationSpec:
    colors: ['#FDBE84', '#F6964C']
    texture: creamy
    ice: cubed
    dusting: nutmeg
    effects: [straw]

- id: sweet-potato-juice
  name: Sweet Potato Juice
  sourceId: original
  tags: [Juice, Spiced, Fall, Plant-based]
  glass: Rocks
  servings: 1
  prepMinutes: 28
  ingredients:
    - { name: sweet potato, amount: 250, unit: g, note: Orange-fleshed }
    - { name: apple, amount: 150, unit: g, note: Cored }
    - { name: orange juice, amount: 60, unit: ml }
    - { name: ground cinnamon, unit: to_taste }
    - { name: cinnamon stick, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Peel the sweet potato, cut it into finger-thick sticks and put it through a juicer with the apple.
    - Stir in the orange juice and refrigerate for 20 minutes, until white starch has settled on the bottom.
    - Pour the juice gently into a glass, stopping before the starch moves.
    - Dust with ground cinnamon and add the cinnamon stick for stirring.
  servingTip: Try it on a fall afternoon with a handful of toasted pecans.
  info: Raw sweet potato gives a mellow, almost milky juice, and the settling step is what keeps it from feeling chalky. Use firm, unblemished roots, and never swap in ordinary potatoes or true yams.
  illustrationSpec:
    colors: ['#F9AE62', '#E87F33']
    texture: creamy
    dusting: cinnamon
    garnishes: [cinnamon-stick]

- id: bitter-melon-juice
  name: Bitter Melon Juice
  aliases: [Karela Juice]
  sourceId: traditional
  tags: [Juice, Bitter, Green, Regional]
  glass: Small glass
  servings: 2
  prepMinutes: 30
  ingredients:
    - { name: bitter melon, amount: 120, unit: g }
    - { name: green apple, amount: 150, unit: g, note: Cored and chopped }
    - { name: lemon juice, amount: 22.5, unit: ml }
    - { name: water, amount: 180, unit: ml, note: Cold }
    - { name: honey, amount: 1, unit: tbsp }
    - { name: salt, amount: 0.5, unit: tsp, note: To draw out bitterness }
    - { name: lemon, amount: 2, unit: slice, note: 'Wheels, to garnish', isOptional: true }
  steps:
    - Halve the bitter melon lengthwise, scrape out all of the seeds and white pith, and slice it thinly.
    - Toss the slices with the salt, leave for 20 minutes, then rinse and squeeze them.
    - Blend with the apple and water for 1 minute and strain through a fine sieve.
    - Stir in the lemon juice and honey, and serve in small glasses with a lemon wheel.
  servingTip: Take it very cold and with food; a small glass is plenty.
  info: Even salted, this is a drink for people who love bitterness, though the smooth Chinese variety is milder than the spiky Indian karela. Skip it during pregnancy, and ask a doctor first if you take medicine for blood sugar.
  illustrationSpec:
    colors: ['#A3CE5A', '#5C9B33']
    texture: cloudy
    garnishes: [lemon-wheel]

- id: watercress-pineapple-juice
  name: Watercress Pineapple Juice
  sourceId: traditional
  tags: [Juice, Green, Tropical, Plant-based]
  glass: Highball
  servings: 2
  prepMinutes: 10
  ingredients:
    - { name: watercress, amount: 40, unit: g }
    - { name: pineapple, amount: 400, unit: g, note: 'Peeled, plus wedges to garnish' }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: water, amount: 240, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
  steps:
    - Wash the watercress thoroughly and pinch off its thickest stems.
    - Blend the pineapple with the water for 45 seconds, until smooth.
    - Add the watercress and lime juice and blend for just 15 seconds, since longer brings out bitterness.
    - Strain over ice and garnish each glass with a pineapple wedge.
  servingTip: Its peppery finish cuts through rich lunches, such as black beans with sausage.
  info: Brazilians know this pairing as abacaxi com agrião. The fruit arrives first and a mustardy tingle follows. Use farmed watercress, because the wild plant can carry parasites when eaten raw.
  illustrationSpec:
    colors: ['#C3DC5C', '#7DB53C']
    texture: cloudy
    ice: cubed
    garnishes: [pineapple]
    effects: [straw]
