- id: homemade-almond-milk
  name: Homemade Almond Milk
  sourceId: traditional
  tags: [Plant-based, Nutty, Make ahead, Breakfast]
  glass: Jar
  servings: 4
  prepMinutes: 490
  ingredients:
    - { name: almonds, amount: 150, unit: g, note: Raw }
    - { name: water, amount: 950, unit: ml, note: 'Cold, plus more for soaking' }
    - { name: dates, amount: 22, unit: g, note: Pitted, isOptional: true }
    - { name: vanilla extract, amount: 0.5, unit: tsp, isOptional: true }
    - { name: salt, unit: to_taste }
  steps:
    - Cover the almonds generously with water and soak in the refrigerator for 8 hours, until plump. Drain and rinse.
    - Blend them with the measured water, a pinch of salt and the dates and vanilla, if using, for 2 minutes.
    - Pour into a nut milk bag over a bowl and squeeze from the top down until the pulp feels like damp sand.
    - Bottle it, refrigerate and shake before each use.
  servingTip: Drink the first glass cold and plain, then pour the rest over granola within four days.
  info: Medieval European cooks relied on almond milk for fast days. This has several times the nuts of most cartons and tastes clearly of them. Leave out the dates and vanilla if you plan to cook with it.
  illustrationSpec:
    colors: ['#FDF9F0', '#F2E8D6']
    texture: creamy
    dusting: nuts
    effects: [straw]

- id: homemade-oat-milk
  name: Homemade Oat Milk
  sourceId: traditional
  tags: [Plant-based, Breakfast, Make ahead, Kid-friendly]
  glass: Can glass
  servings: 4
  prepMinutes: 8
  ingredients:
    - { name: rolled oats, amount: 100, unit: g }
    - { name: water, amount: 950, unit: ml, note: As cold as possible }
    - { name: maple syrup, amount: 1, unit: tbsp }
    - { name: salt, amount: 0.125, unit: tsp }
  steps:
    - Put the water, maple syrup and salt in a blender and add the dry oats at the last moment.
    - Blend for 20 seconds and no longer, even though bits of oat remain.
    - Let it run through a fine sieve under its own weight, with no pressing or squeezing.
    - Rinse the sieve, strain once more and refrigerate for up to four days.
  servingTip: Use it cold, in iced coffee or on cereal; heated in a pan, it thickens like thin porridge.
  info: Warmth, soaking, long blending and squeezing all make oat milk slimy, and this method avoids all four. It will not foam like barista cartons, which are made with enzymes and oil.
  illustrationSpec:
    colors: ['#F8F0DE', '#E9D9B9']
    texture: creamy
    dusting: oats
    effects: [straw]

- id: homemade-cashew-milk
  name: Homemade Cashew Milk
  sourceId: traditional
  tags: [Plant-based, Creamy, Nutty, Make ahead]
  glass: Tumbler
  servings: 4
  prepMinutes: 250
  ingredients:
    - { name: cashews, amount: 130, unit: g, note: 'Raw, unsalted' }
    - { name: water, amount: 900, unit: ml, note: 'Cold, plus more for soaking' }
    - { name: maple syrup, amount: 2, unit: tsp, isOptional: true }
    - { name: salt, unit: to_taste }
    - { name: ground cinnamon, unit: to_taste, note: For dusting, isOptional: true }
  steps:
    - Soak the cashews in water in the refrigerator for 4 hours, until one mashes between your fingers, then drain.
    - Blend them with about a third of the measured water for 90 seconds, to a cream with no grain when rubbed.
    - Add the remaining water, the maple syrup and a pinch of salt and blend for 20 seconds more.
    - Pour without straining and dust each glass with cinnamon.
  servingTip: This is the one to set beside warm cookies, or to stir into hot coffee.
  info: Cashews are soft and skinless, so they vanish completely and leave no pulp to throw away. Broken pieces cost less and work just as well. Refrigerate what is left and finish it in four days.
  illustrationSpec:
    colors: ['#FDF7E9', '#F3E6CB']
    texture: creamy
    dusting: cinnamon
    effects: [straw]

- id: homemade-soy-milk
  name: Homemade Soy Milk
  aliases: [Doujiang]
  sourceId: traditional
  tags: [Plant-based, Hot, Breakfast, Protein, Regional]
  glass: Tea bowl
  servings: 4
  prepMinutes: 520
  ingredients:
    - { name: dried soybeans, amount: 140, unit: g }
    - { name: water, amount: 1300, unit: ml, note: Plus more for soaking }
    - { name: sugar, amount: 2, unit: tbsp, isOptional: true }
  steps:
    - Soak the soybeans in plenty of water in the refrigerator for 8 hours, until one splits to show flat, evenly pale halves. Drain and rinse.
    - Blend them with the measured water for 2 minutes, in batches if needed, and wring through a cheesecloth into a tall pot.
    - Bring to a full boil, scraping the bottom constantly. It foams up well before it truly boils, so stir the foam down and go on.
    - Lower the heat and simmer for 15 minutes, skimming, until the raw bean smell has turned sweet and nutty.
    - Stir in the sugar and ladle into bowls.
  servingTip: Serve it hot with youtiao, the long fried dough sticks, for dunking.
  info: Fresh doujiang is an everyday breakfast in China and Taiwan, fuller and beanier than the carton kind. Never taste it raw or cut the simmer short, since undercooked soybeans cause stomach upset. It keeps for three days chilled.
  illustrationSpec:
    colors: ['#FCF6DF', '#F2E6BF']
    texture: creamy
    effects: [steam]

- id: homemade-coconut-milk
  name: Homemade Coconut Milk
  sourceId: traditional
  tags: [Plant-based, Tropical, Creamy, Make ahead]
  glass: Rocks
  servings: 4
  prepMinutes: 70
  ingredients:
    - { name: shredded coconut, amount: 170, unit: g, note: 'Unsweetened, plus more to garnish' }
    - { name: hot water, amount: 950, unit: ml }
    - { name: sugar, amount: 2, unit: tsp, isOptional: true }
    - { name: salt, unit: to_taste }
  steps:
    - Cover the coconut with the hot water, at about 70°C (160°F), and leave for 30 minutes, until soft and only warm.
    - Blend for 2 minutes, starting on low with the lid vented under a towel, since trapped steam can force it off.
    - Twist it in a nut milk bag while still warm, so that the fat comes through with the liquid.
    - Stir in the sugar and a pinch of salt and cool for 30 minutes, then whisk, pour and top with a few shreds.
  servingTip: Pour a glass to go with ripe mango, or use it as the liquid in a tropical smoothie.
  info: Lighter than canned and much more fragrant than the carton, this is a coconut milk for drinking. A hard cap of fat forms in the refrigerator, where it keeps for three days; stand the jar in warm water and shake.
  illustrationSpec:
    colors: ['#FFFEFA', '#F3F0E6']
    texture: creamy
    dusting: coconut

- id: homemade-rice-milk
  name: Homemade Rice Milk
  sourceId: traditional
  tags: [Plant-based, Sweet, Breakfast]
  glass: Highball
  servings: 4
  prepMinutes: 100
  ingredients:
    - { name: rice, amount: 60, unit: g }
    - { name: dates, amount: 44, unit: g, note: Pitted }
    - { name: water, amount: 1100, unit: ml, note: Cold }
    - { name: vanilla extract, amount: 0.5, unit: tsp }
    - { name: salt, unit: to_taste }
    - { name: cinnamon stick, amount: 4, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Stir the rice in a dry saucepan over medium heat for 3 minutes, until it smells like popcorn.
    - Carefully add about a third of the water, cover and simmer for 25 minutes, until the grains are bursting.
    - Scrape it into a blender with the remaining cold water, the dates, vanilla and a pinch of salt, and blend for 2 minutes.
    - Strain through a fine sieve and refrigerate right away for 1 hour.
    - Shake well, pour and add a cinnamon stick to each glass for stirring.
  servingTip: Its light sweetness is best very cold, over puffed cereal or with a banana muffin.
  info: This is the mildest plant milk, and cooking the rice first avoids the chalkiness of raw versions. Cooked rice spoils quickly, so keep the milk cold and use it within two days. It is not a milk substitute for babies or toddlers.
  illustrationSpec:
    colors: ['#FAF4E8', '#ECDFC8']
    texture: creamy
    garnishes: [cinnamon-stick]

- id: homemade-hemp-milk
  name: Homemade Hemp Milk
  sourceId: traditional
  tags: [Plant-based, Nutty, Breakfast, Protein]
  glass: Tumbler
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: hemp seeds, amount: 30, unit: g, note: 'Hulled, plus a pinch to garnish' }
    - { name: water, amount: 240, unit: ml, note: Cold }
    - { name: maple syrup, amount: 1, unit: tsp }
    - { name: vanilla extract, amount: 0.25, unit: tsp }
    - { name: salt, unit: to_taste }
  steps:
    - Blend the hemp seeds with just enough of the water to cover them for 30 seconds, making a thin paste.
    - Add the rest of the water, the maple syrup, vanilla and a few grains of salt, and blend for 30 seconds, until white.
    - Pour as it is, or through a tea strainer if the green flecks bother you, and sprinkle with a few seeds.
  servingTip: Make it by the glass on the morning you find the milk carton empty.
  info: Hemp hearts need no soaking, which makes this the fastest plant milk of all. It tastes of pine nuts and sunflower seeds, with a grassy finish. Store the seeds in the freezer, as their oil turns quickly.
  illustrationSpec:
    colors: ['#F8F7EA', '#E6E5CB']
    texture: speckled
    dusting: seeds
    effects: [straw]

- id: chocolate-hazelnut-milk
  name: Chocolate Hazelnut Milk
  sourceId: original
  tags: [Plant-based, Chocolate, Nutty, Kid-friendly, Make ahead]
  glass: Jar
  servings: 4
  prepMinutes: 145
  ingredients:
    - { name: hazelnuts, amount: 140, unit: g }
    - { name: cocoa powder, amount: 3, unit: tbsp }
    - { name: dates, amount: 90, unit: g, note: 'Soft, pitted' }
    - { name: water, amount: 950, unit: ml }
    - { name: vanilla extract, amount: 1, unit: tsp }
    - { name: salt, amount: 0.125, unit: tsp }
  steps:
    - Roast the hazelnuts at 175°C (350°F) for 12 minutes, until the skins crack, and rub them in a towel to shed most of the skin.
    - Chop a few for the top. Soak the rest in the water, refrigerated, for 2 hours.
    - Blend the nuts with their soaking water for 2 minutes and squeeze through a nut milk bag.
    - Return the milk to the rinsed blender with the cocoa, dates, vanilla and salt and blend for 1 minute.
    - Pour into jars and sprinkle with the chopped nuts.
  servingTip: Serve it cold after school, or warm it gently for a nutty hot chocolate.
  info: Roasting is what makes this taste like gianduja, Turin's hazelnut chocolate. The cocoa and dates go in after straining so that none of their flavor is thrown out with the pulp. It is good for four days in the refrigerator.
  illustrationSpec:
    colors: ['#B0805C', '#835235']
    texture: creamy
    dusting: nuts
    effects: [straw]

- id: homemade-pistachio-milk
  name: Homemade Pistachio Milk
  sourceId: traditional
  tags: [Plant-based, Nutty, Floral, Make ahead]
  glass: Small glass
  servings: 4
  prepMinutes: 260
  ingredients:
    - { name: pistachios, amount: 120, unit: g, note: 'Raw, shelled and unsalted' }
    - { name: water, amount: 720, unit: ml, note: 'Cold, plus more for soaking' }
    - { name: agave syrup, amount: 1.5, unit: tbsp }
    - { name: ground cardamom, amount: 0.125, unit: tsp }
    - { name: rose water, amount: 0.25, unit: tsp, isOptional: true }
  steps:
    - Chop a few pistachios for garnish and soak the others in water in the refrigerator for 4 hours.
    - Drain them and rub in a towel until the purple skins slip off, since these would turn the milk beige.
    - Blend the green kernels with the measured water, agave syrup and cardamom for 90 seconds.
    - Pass through a fine sieve, stir in the rose water and serve topped with the chopped nuts.
  servingTip: Pour small glasses to go with dates or baklava, or use it in an iced matcha.
  info: Pistachios make a buttery milk that is naturally pale green. They leave little pulp, and what there is tastes good folded into yogurt. Keep the milk cold and use it within three days.
  illustrationSpec:
    colors: ['#E5EDC2', '#C6D894']
    texture: creamy
    dusting: pistachio
