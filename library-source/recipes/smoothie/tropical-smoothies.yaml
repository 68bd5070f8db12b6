- id: mango-smoothie
  name: Mango Smoothie
  sourceId: traditional
  tags: [Tropical, Classic, Plant-based, Kid-friendly]
  glass: Tumbler
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: mango, amount: 200, unit: g, note: Frozen chunks }
    - { name: orange juice, amount: 120, unit: ml }
    - { name: lime juice, amount: 2, unit: tsp }
    - { name: water, amount: 60, unit: ml, note: Cold }
    - { name: mango, amount: 1, unit: slice, note: 'Fresh, to garnish', isOptional: true }
  steps:
    - Let the mango chunks stand in the orange juice for 5 minutes, until a knife tip slides into them.
    - Add the lime juice and blend for 45 seconds, trickling in the water until the purée starts to fold over on itself.
    - When it looks glossy rather than icy, pour it into a tumbler and add the mango slice.
  servingTip: It cools the mouth nicely beside breakfast tacos or spicy eggs.
  info: Mango blends to velvet without any banana or dairy. If you freeze your own, choose small yellow Ataulfo mangoes, which have none of the strings of the big red and green kinds.
  illustrationSpec:
    colors: ['#FFCE4A', '#FBA81E']
    texture: creamy
    garnishes: [mango]
    effects: [straw]

- id: banana-smoothie
  name: Banana Smoothie
  sourceId: traditional
  tags: [Classic, Creamy, Yogurt, Breakfast, Kid-friendly]
  glass: Collins
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: banana, amount: 150, unit: g, note: Sliced and frozen }
    - { name: milk, amount: 180, unit: ml }
    - { name: yogurt, amount: 60, unit: g }
    - { name: honey, amount: 2, unit: tsp }
    - { name: nutmeg, unit: to_taste, note: For grating, isOptional: true }
  steps:
    - Spin the milk, yogurt and honey in the blender for 5 seconds, since honey hardens into a lump if it lands on frozen fruit.
    - Keep a banana slice for the rim, add the rest and blend for 40 seconds, until pale and a little frothy.
    - Pour into a tall glass, grate nutmeg over the top and add the saved slice.
  servingTip: Make it at the last moment, because blended banana turns gray within half an hour.
  info: Whenever bananas get too spotty to eat, peel them, slice them and freeze them flat in a bag. They keep for three months and make this as thick as a milkshake.
  illustrationSpec:
    colors: ['#FCF1C8', '#F5DF9A']
    texture: creamy
    dusting: nutmeg
    garnishes: [banana]
    effects: [straw]

- id: tropical-fruit-smoothie
  name: Tropical Fruit Smoothie
  sourceId: traditional
  tags: [Tropical, Classic, Plant-based, Summer, Kid-friendly]
  glass: Hurricane
  servings: 2
  prepMinutes: 5
  ingredients:
    - { name: pineapple, amount: 200, unit: g, note: Frozen chunks }
    - { name: mango, amount: 180, unit: g, note: Frozen chunks }
    - { name: banana, amount: 100, unit: g, note: Peeled }
    - { name: coconut water, amount: 240, unit: ml }
    - { name: orange juice, amount: 120, unit: ml }
    - { name: orange, amount: 2, unit: slice, note: 'Wheels, to garnish', isOptional: true }
  steps:
    - Blend the pineapple with the coconut water and orange juice for 20 seconds, since its fibers need a head start.
    - Add the mango and banana and blend for 40 seconds, until the color is an even gold.
    - Pour into hurricane glasses and dress each with an orange wheel.
  servingTip: Chill the glasses first if you are taking them out into the sun.
  info: Each fruit has a job, with pineapple for tang, mango for perfume and banana for body. Use a banana that is only just ripe, or it will be the one thing you taste.
  illustrationSpec:
    colors: ['#FFE070', '#FDB833']
    texture: frozen
    garnishes: [orange-wheel]
    effects: [straw]

- id: pineapple-coconut-smoothie
  name: Pineapple Coconut Smoothie
  sourceId: traditional
  tags: [Tropical, Creamy, Yogurt, Kid-friendly]
  glass: Can glass
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: pineapple, amount: 190, unit: g, note: Frozen chunks }
    - { name: coconut milk, amount: 90, unit: ml }
    - { name: yogurt, amount: 60, unit: g }
    - { name: coconut water, amount: 90, unit: ml }
    - { name: honey, amount: 1, unit: tsp }
    - { name: shredded coconut, amount: 2, unit: tsp, note: To top, isOptional: true }
  steps:
    - Stir the shredded coconut in a dry skillet over medium heat for 2 minutes, until golden at the edges, and tip it onto a plate.
    - Whisk the coconut milk smooth if it has separated in the can, or the fat will chill into waxy beads.
    - Save a chunk of pineapple. Blend the rest with the coconut milk, coconut water, yogurt and honey for 1 minute, until fluffy.
    - Top with the toasted coconut and push the saved pineapple onto the rim.
  servingTip: Drink it straight away, as raw pineapple slowly turns yogurt bitter.
  info: Think of a piña colada that has been remade for the morning, with tangy yogurt and plain coconut milk in place of sugary cream of coconut.
  illustrationSpec:
    colors: ['#FFF6CE', '#FBE48E']
    texture: creamy
    dusting: coconut
    garnishes: [pineapple]
    effects: [straw]

- id: passion-fruit-smoothie
  name: Passion Fruit Smoothie
  sourceId: traditional
  tags: [Tropical, Yogurt, Brunch]
  glass: Tumbler
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: passion fruit, amount: 70, unit: g, note: Scooped pulp }
    - { name: mango, amount: 130, unit: g, note: Frozen chunks }
    - { name: yogurt, amount: 100, unit: g }
    - { name: water, amount: 60, unit: ml }
    - { name: honey, amount: 1, unit: tbsp }
    - { name: passion fruit, amount: 0.5, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Reserve a spoonful of the passion fruit pulp. Pulse the rest with the water a few times to knock the juice off the seeds.
    - Strain, throw away the seeds and return the juice to the rinsed blender.
    - Add the yogurt, honey and mango and blend for 40 seconds, until smooth and buttercup yellow.
    - Pour, spoon the reserved pulp over the surface for crunch, and float the passion fruit half on top.
  servingTip: Its sharpness is welcome next to something rich, such as French toast or coconut pancakes.
  info: Buy passion fruit that is dimpled and heavy for its size; three or four will fill one glass with scent. Blending the seeds at full speed leaves black grit, which is why they come out first.
  illustrationSpec:
    colors: ['#FFDD6E', '#F9BB32']
    texture: creamy
    dusting: seeds
    garnishes: [passion-fruit]
    effects: [straw]

- id: papaya-lime-smoothie
  name: Papaya Lime Smoothie
  sourceId: traditional
  tags: [Tropical, Citrus, Plant-based, Refreshing]
  glass: Collins
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: papaya, amount: 220, unit: g, note: 'Ripe, peeled and chilled' }
    - { name: lime juice, amount: 22.5, unit: ml }
    - { name: agave syrup, amount: 1, unit: tbsp }
    - { name: water, amount: 60, unit: ml }
    - { name: ice, amount: 70, unit: g }
    - { name: salt, unit: to_taste }
    - { name: lime, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Scrape every peppery black seed out of the papaya, along with the stringy lining, and cube the flesh.
    - Blend it with the lime juice, agave, water, ice and a few grains of salt for 30 seconds, until silky.
    - Serve in a tall glass with the lime wedge, for anyone who wants it sharper.
  servingTip: Pour it as soon as it is made, since papaya purée thickens to a pudding when it sits.
  info: Lime clears away the musky smell that puts some people off papaya. The fruit is ready when its skin is mostly yellow and it gives like a ripe avocado.
  illustrationSpec:
    colors: ['#FFA266', '#F67A3C']
    texture: creamy
    garnishes: [lime-wedge]
    effects: [straw]

- id: dragon-fruit-smoothie
  name: Dragon Fruit Smoothie
  aliases: [Pitaya Smoothie]
  sourceId: traditional
  tags: [Tropical, Plant-based, Frozen, Kid-friendly]
  glass: Can glass
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: dragon fruit, amount: 130, unit: g, note: 'Red-fleshed, frozen cubes' }
    - { name: pineapple, amount: 80, unit: g, note: Chunks }
    - { name: banana, amount: 60, unit: g, note: Peeled }
    - { name: coconut water, amount: 120, unit: ml }
    - { name: lime juice, amount: 2, unit: tsp }
    - { name: kiwi, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Purée the pineapple and banana with the coconut water and lime juice for 30 seconds.
    - Add the dragon fruit and blend for 20 seconds, just until it is magenta throughout and still dotted with seeds.
    - Pour into a clear glass, set the kiwi on the rim and rinse the blender before the juice stains it.
  servingTip: Serve it in small cups at a children's party, where the color does all the work.
  info: Dragon fruit looks far louder than it tastes, so pineapple and lime supply the flavor. The white-fleshed kind has the same pink skin but blends to gray, which makes frozen red cubes the safer buy.
  illustrationSpec:
    colors: ['#F556A8', '#D81884']
    texture: speckled
    garnishes: [kiwi]
    inclusions: [seeds]
    effects: [straw]

- id: guava-strawberry-smoothie
  name: Guava Strawberry Smoothie
  sourceId: traditional
  tags: [Tropical, Berry, Plant-based, Kid-friendly]
  glass: Hurricane
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: guava nectar, amount: 180, unit: ml, note: 'Pink, chilled' }
    - { name: strawberries, amount: 140, unit: g, note: Frozen }
    - { name: coconut yogurt, amount: 60, unit: g }
    - { name: lime juice, amount: 2, unit: tsp }
    - { name: lime, amount: 1, unit: slice, note: 'Wheel, to garnish', isOptional: true }
  steps:
    - Turn the carton of guava nectar over a few times to lift the pulp from the bottom, then measure it into the blender.
    - Add the coconut yogurt and strawberries and blend for 40 seconds, until coral pink.
    - Stir in the lime juice a little at a time, stopping when it no longer tastes like candy.
    - Pour into a curvy glass and add the lime wheel.
  servingTip: Pair it with a flaky cream cheese pastry for a Miami sort of breakfast.
  info: Nectar spares you the pebble-hard seeds of fresh guava and keeps its floral scent. It is already sweetened, so the drink needs no other sugar.
  illustrationSpec:
    colors: ['#FCA9A0', '#F4727A']
    texture: creamy
    garnishes: [lime-wheel]
    effects: [straw]

- id: pineapple-ginger-smoothie
  name: Pineapple Ginger Smoothie
  sourceId: traditional
  tags: [Tropical, Spicy, Plant-based, Refreshing]
  glass: Highball
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: pineapple, amount: 190, unit: g, note: Frozen chunks }
    - { name: ginger, amount: 10, unit: g, note: Peeled }
    - { name: orange juice, amount: 90, unit: ml }
    - { name: water, amount: 90, unit: ml, note: Cold }
    - { name: mint, amount: 1, unit: piece, note: 'Sprig, to garnish', isOptional: true }
  steps:
    - Slice the ginger into thin coins across the grain, so that its threads are cut short.
    - Blend it with the orange juice and water for 20 seconds, until you cannot see any pieces.
    - Add the pineapple, less a chunk for the rim, and blend for 1 minute, until pale and foamy.
    - Pour into a highball glass and garnish with the saved pineapple and the mint.
  servingTip: Try it on a slow morning, when the heat at the back of the throat does a lot to wake you.
  info: Light and prickly rather than creamy, this borrows a pairing that is loved across West Africa and the Caribbean. Old, thick-skinned ginger is much hotter than young, so start with half if yours is wrinkled.
  illustrationSpec:
    colors: ['#FFEE96', '#FAD340']
    texture: frozen
    garnishes: [pineapple, mint]
    effects: [straw]

- id: mango-turmeric-smoothie
  name: Mango Turmeric Smoothie
  sourceId: original
  tags: [Tropical, Spiced, Plant-based]
  glass: Jar
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: mango, amount: 180, unit: g, note: Frozen chunks }
    - { name: ground turmeric, amount: 0.5, unit: tsp }
    - { name: coconut milk, amount: 60, unit: ml }
    - { name: carrot juice, amount: 150, unit: ml }
    - { name: ginger, amount: 4, unit: g, note: Grated }
    - { name: lime juice, amount: 2, unit: tsp }
    - { name: black pepper, unit: to_taste }
  steps:
    - Stir the turmeric and ginger into the coconut milk until no dry powder floats on top.
    - Scrape that into the blender with the carrot juice, lime juice and mango, and blend for 45 seconds, until marigold orange.
    - Pour into a jar and finish with a light grind of black pepper.
  servingTip: Use glass rather than plastic, and wipe up drips quickly, since turmeric dyes whatever it touches.
  info: Sweet mango and the fat of the coconut soften the earthy edge of turmeric, and pepper adds a slow warmth. A piece of fresh root as long as your little finger can replace the powder and tastes brighter.
  illustrationSpec:
    colors: ['#FFBE2E', '#F7930F']
    texture: creamy
    dusting: pepper
    effects: [straw]

- id: coconut-lime-smoothie
  name: Coconut Lime Smoothie
  sourceId: original
  tags: [Tropical, Citrus, Creamy, Plant-based]
  glass: Tumbler
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: coconut yogurt, amount: 120, unit: g }
    - { name: lime juice, amount: 22.5, unit: ml }
    - { name: banana, amount: 110, unit: g, note: Sliced and frozen }
    - { name: coconut water, amount: 120, unit: ml }
    - { name: agave syrup, amount: 2, unit: tsp }
    - { name: lime, unit: to_taste, note: 'For zest, and a wheel to garnish' }
    - { name: shredded coconut, amount: 1, unit: tsp, note: To top, isOptional: true }
  steps:
    - Finely grate a generous pinch of lime zest into the blender, taking only the green, then cut a wheel for the glass.
    - Add the coconut water, lime juice, agave, coconut yogurt and banana and blend for 35 seconds, until it is as thick as cream.
    - Pour, sprinkle with the shredded coconut and a little more zest, and add the wheel.
  servingTip: After grilled fish or jerk chicken, it can stand in for dessert.
  info: Juice makes a drink sour, but it is the zest that makes it taste of lime. With tangy coconut yogurt behind it, the effect is close to a Key lime pie.
  illustrationSpec:
    colors: ['#FAFBE6', '#E6F0BE']
    texture: speckled
    dusting: coconut
    garnishes: [lime-wheel]
    effects: [straw]

- id: blue-spirulina-smoothie
  name: Blue Spirulina Smoothie
  sourceId: original
  tags: [Tropical, Plant-based, Creamy]
  glass: Can glass
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: blue spirulina, amount: 0.5, unit: tsp }
    - { name: banana, amount: 130, unit: g, note: Sliced and frozen }
    - { name: pineapple, amount: 60, unit: g, note: Frozen chunks }
    - { name: almond milk, amount: 180, unit: ml }
    - { name: coconut cream, amount: 30, unit: ml, note: Chilled }
    - { name: vanilla extract, amount: 0.25, unit: tsp }
  steps:
    - Smear the coconut cream around the inside of the glass in loose patches and stand the glass in the freezer.
    - Blend the almond milk, vanilla, banana and pineapple for 45 seconds, until smooth and nearly white.
    - Add the blue spirulina and blend for 10 seconds, scraping down any powder that sticks to the jar.
    - Pour slowly down the middle of the glass, so that the patches of cream stay put like clouds.
  servingTip: Admire it first, then stir the coconut cream in to make the second half richer.
  info: Blue spirulina is a pigment extracted from the green kind, and it has next to no taste. Keep the other ingredients pale, because mango or orange juice will turn the sky blue to green.
  illustrationSpec:
    colors: ['#DDF1FA', '#7CC6EE', '#44A4E0']
    texture: creamy
    effects: [straw]

- id: feijoa-smoothie
  name: Feijoa Smoothie
  sourceId: traditional
  tags: [Tropical, Regional, Yogurt, Fall]
  glass: Tumbler
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: feijoa, amount: 130, unit: g, note: Scooped weight }
    - { name: banana, amount: 70, unit: g, note: Sliced and frozen }
    - { name: yogurt, amount: 80, unit: g }
    - { name: apple juice, amount: 120, unit: ml, note: Chilled }
    - { name: lemon juice, amount: 1, unit: tsp }
    - { name: mint, amount: 1, unit: piece, note: 'Sprig, to garnish', isOptional: true }
  steps:
    - Have the apple juice and lemon juice waiting in the blender, since cut feijoa browns in minutes.
    - Halve the feijoas and scoop the flesh straight into the juice with a small spoon, stopping short of the bitter skin.
    - Add the yogurt and banana and blend for 50 seconds. A slight pear-like grain will remain.
    - Pour into a tumbler and top with the mint.
  servingTip: A ginger cookie or a slice of ginger loaf is the natural thing to have with it.
  info: New Zealand gardens drop feijoas by the bucketful each fall, and this is a quick way through them. The fruit tastes of pineapple, guava and mint, and is ripe when the jelly at its center is clear.
  illustrationSpec:
    colors: ['#F1EFC6', '#DDDA9A']
    texture: speckled
    garnishes: [mint]
    effects: [straw]

- id: roasted-plantain-smoothie
  name: Roasted Plantain Smoothie
  sourceId: original
  tags: [Tropical, Spiced, Nutty, Make ahead]
  glass: Jar
  servings: 2
  prepMinutes: 90
  ingredients:
    - { name: plantain, amount: 300, unit: g, note: 'Nearly black, in its skin' }
    - { name: milk, amount: 420, unit: ml }
    - { name: peanuts, amount: 30, unit: g, note: Roasted }
    - { name: brown sugar, amount: 1, unit: tbsp }
    - { name: nutmeg, amount: 0.25, unit: tsp, note: Grated }
    - { name: ice, amount: 120, unit: g }
  steps:
    - Slit the plantain skin lengthwise and roast at 200°C (400°F) for 25 minutes, until the flesh is golden, soft and oozing.
    - Let it cool for 10 minutes, then peel it, slice it and refrigerate for 40 minutes.
    - Chop a few of the peanuts for the top. Blend the rest with the milk, sugar, nutmeg and plantain for 1 minute.
    - Add the ice and blend for 20 seconds, then pour into jars and scatter with the chopped peanuts.
  servingTip: Roast the plantain alongside dinner and chill it overnight for a breakfast that lasts until lunch.
  info: Roasted plantain with peanuts is a roadside snack in Ghana and Nigeria, and the pair make a thick, toffee-scented drink. A plantain that is still mostly yellow will taste like potato.
  illustrationSpec:
    colors: ['#F5DDA0', '#E5BC6C']
    texture: creamy
    dusting: nuts
    effects: [straw]
