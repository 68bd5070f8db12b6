- id: golden-milk
  name: Golden Milk
  aliases: [Turmeric Latte, Haldi Doodh]
  sourceId: traditional
  tags: [Hot, Latte, Spiced, Bedtime, Classic]
  glass: Glass mug
  servings: 1
  prepMinutes: 10
  ingredients:
    - { name: milk, amount: 270, unit: ml }
    - { name: ground turmeric, amount: 0.5, unit: tsp }
    - { name: ginger, amount: 6, unit: g, note: Sliced }
    - { name: cinnamon stick, amount: 1, unit: piece }
    - { name: black pepper, unit: to_taste }
    - { name: honey, amount: 2, unit: tsp }
    - { name: ground cinnamon, unit: to_taste, note: For dusting, isOptional: true }
  steps:
    - Whisk the turmeric and a grind of black pepper into the milk, add the cinnamon stick and bring just to a boil.
    - Only now add the ginger, which can curdle milk that is merely warm, and simmer on low for 5 minutes.
    - Take off the heat, add the honey and whisk until frothy.
    - Strain into a mug, move the cinnamon stick across and dust with ground cinnamon.
  servingTip: Swirl the mug as you drink it in the evening, since turmeric settles rather than dissolves.
  info: Indian families were making haldi doodh long before cafés renamed it. The few minutes of simmering matter, because turmeric simply stirred into hot milk tastes raw and chalky.
  illustrationSpec:
    colors: ['#FBD95E', '#F2B72A']
    texture: creamy
    topping: foam
    toppingColor: '#FDEDB0'
    dusting: cinnamon
    garnishes: [cinnamon-stick]
    effects: [steam]

- id: moon-milk
  name: Moon Milk
  sourceId: traditional
  tags: [Hot, Bedtime, Spiced, Floral, Plant-based]
  glass: Teacup
  servings: 1
  prepMinutes: 12
  ingredients:
    - { name: almond milk, amount: 225, unit: ml }
    - { name: cardamom pods, amount: 3, unit: piece }
    - { name: nutmeg, unit: to_taste, note: Freshly grated }
    - { name: almond butter, amount: 2, unit: tsp }
    - { name: maple syrup, amount: 1.5, unit: tsp }
    - { name: dried rose petals, amount: 1, unit: tsp }
  steps:
    - Crack the cardamom pods and heat them in the almond milk until it steams.
    - Add a few gratings of nutmeg and most of the rose petals, cover and steep off the heat for 6 minutes.
    - Whisk in the almond butter and maple syrup over low heat until smooth and hot again.
    - Strain into a cup and scatter the last petals over it.
  servingTip: Take it to bed with a book, half an hour before lights out.
  info: The name is recent, but warm milk with nutmeg at night is an old Ayurvedic custom. Almond butter gives thin plant milk the body of dairy. Keep the nutmeg to a pinch, as it is toxic by the spoonful.
  illustrationSpec:
    colors: ['#F8ECDD', '#EBD3BC']
    texture: creamy
    dusting: rose-petals
    effects: [steam]

- id: warm-honey-milk
  name: Warm Honey Milk
  sourceId: traditional
  tags: [Hot, Bedtime, Creamy, Kid-friendly]
  glass: Mug
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: milk, amount: 240, unit: ml }
    - { name: honey, amount: 2, unit: tsp }
    - { name: butter, amount: 0.5, unit: tsp, isOptional: true }
    - { name: ground cinnamon, unit: to_taste, note: For dusting, isOptional: true }
  steps:
    - Warm the milk over medium-low heat for 3 minutes, stirring so that no skin forms, to about 60°C (140°F).
    - Pour it into a mug and stir with the honey spoon until the spoon comes out clean.
    - Let the butter melt on the surface, if you are using it, and dust with cinnamon.
  servingTip: For a child, let it cool until a drop feels just warm on your wrist.
  info: Milk tastes sweetest well below a boil, and a strong honey such as linden or buckwheat shows clearly in it. The dab of butter is an Eastern European touch. Never give honey to a baby under one year old.
  illustrationSpec:
    colors: ['#FEF7E4', '#F7E6BC']
    texture: creamy
    dusting: cinnamon
    effects: [steam]

- id: beet-latte
  name: Beet Latte
  sourceId: traditional
  tags: [Hot, Latte, Spiced, Plant-based]
  glass: Coffee cup
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: beet, amount: 40, unit: g, note: 'Cooked and peeled, not pickled' }
    - { name: oat milk, amount: 225, unit: ml }
    - { name: maple syrup, amount: 2, unit: tsp }
    - { name: ground ginger, amount: 0.25, unit: tsp }
    - { name: vanilla extract, amount: 0.25, unit: tsp }
  steps:
    - Blend the beet, maple syrup, ginger and vanilla with half of the cold oat milk for 45 seconds.
    - Strain into a pan and warm just until steaming, since boiling fades the pink to brown. Pour into a wide cup.
    - Heat the remaining oat milk to 60°C (140°F) and froth it until glossy.
    - Pour it low into the center of the cup, so that a white pattern opens on the pink.
  servingTip: Make it for a Valentine's breakfast, with a square of dark chocolate on the saucer.
  info: There is no coffee in this café favorite, which tastes gently sweet and gingery. Cooked beet is mellower than the powder that most shops use, and the vacuum-packed kind is fine if it has no vinegar.
  illustrationSpec:
    colors: ['#EC6F9C', '#CF3C76']
    texture: creamy
    glaze: teal
    topping: latte-art
    effects: [steam]

- id: saffron-milk
  name: Saffron Milk
  aliases: [Kesar Doodh]
  sourceId: traditional
  tags: [Hot, Regional, Nutty, Bedtime, Creamy]
  glass: Tea glass
  servings: 2
  prepMinutes: 20
  ingredients:
    - { name: whole milk, amount: 480, unit: ml }
    - { name: saffron, amount: 14, unit: piece, note: Threads }
    - { name: sugar, amount: 4, unit: tsp }
    - { name: ground cardamom, amount: 0.25, unit: tsp }
    - { name: pistachios, amount: 10, unit: g, note: Slivered }
    - { name: almonds, amount: 10, unit: g, note: Slivered }
  steps:
    - Keep a few saffron threads for the top and grind the others with a pinch of the sugar in a mortar.
    - Bring the milk to a boil in a heavy pan, rinse the mortar with a spoonful of it and pour that back in.
    - Simmer for 12 minutes, scraping the cream from the sides into the milk, until primrose yellow and slightly thickened.
    - Add the remaining sugar, the cardamom, almonds and pistachios and cook for 2 minutes.
    - Pour into small glasses, sharing out the nuts, and lay the saved threads on top.
  servingTip: On a winter night, serve it as North Indian sweet shops do, with hot jalebi.
  info: Saffron gives its color slowly, so resist adding more in the first few minutes; too much tastes medicinal. The same milk is very good chilled in summer.
  illustrationSpec:
    colors: ['#FDE9A2', '#F8CF62']
    texture: creamy
    dusting: saffron
    effects: [steam]

- id: hot-cacao
  name: Hot Cacao
  sourceId: original
  tags: [Hot, Chocolate, Bitter, Plant-based]
  glass: Tea bowl
  servings: 1
  prepMinutes: 18
  ingredients:
    - { name: unsweetened chocolate, amount: 25, unit: g, note: 'Or cacao paste, chopped' }
    - { name: dates, amount: 30, unit: g, note: Pitted }
    - { name: ground cinnamon, amount: 0.25, unit: tsp }
    - { name: hot water, amount: 210, unit: ml }
    - { name: salt, unit: to_taste }
    - { name: cayenne pepper, unit: to_taste, isOptional: true }
    - { name: cacao nibs, amount: 0.5, unit: tsp, note: To garnish, isOptional: true }
  steps:
    - Tear the dates into the hot water and soak for 10 minutes, then blend smooth with the lid vented under a towel.
    - Strain into a small pan and add the chocolate, cinnamon and a pinch each of salt and cayenne.
    - Whisk over low heat for 3 minutes, without boiling, until glossy and no beads of cocoa butter float on top.
    - Pour into a small bowl and sprinkle with the cacao nibs.
  servingTip: Drink it in the morning, since this much pure cacao can keep you up at night.
  info: Chocolate was drunk with water in Mesoamerica for many centuries before anyone added milk. Without dairy you taste the fruit and acidity of the bean, and the dates thicken it as they sweeten.
  illustrationSpec:
    colors: ['#7A4429', '#472214']
    texture: creamy
    dusting: chocolate
    effects: [steam]

- id: chicory-latte
  name: Chicory Latte
  sourceId: traditional
  tags: [Hot, Latte, Bitter, After dinner]
  glass: Coffee cup
  servings: 1
  prepMinutes: 10
  ingredients:
    - { name: roasted chicory, amount: 1, unit: tbsp }
    - { name: milk, amount: 180, unit: ml }
    - { name: water, amount: 120, unit: ml }
    - { name: brown sugar, amount: 1, unit: tsp, isOptional: true }
    - { name: nutmeg, unit: to_taste, note: To garnish, isOptional: true }
  steps:
    - Simmer the chicory in the water for 3 minutes, then cover and steep for 4 minutes, until it is as black as coffee.
    - Meanwhile, heat the milk until it steams and froth it with a whisk or a French press.
    - Strain the chicory through a fine sieve into a cup and stir in the brown sugar.
    - Pour in the milk, spoon its foam on top and grate a little nutmeg over it.
  servingTip: Offer it after dinner to guests who want a coffee but not the caffeine.
  info: Roasted chicory root has long stretched or replaced coffee in France and New Orleans. Alone it tastes of burnt caramel and wood. It extracts much more readily than coffee, so a heaped spoon will be too bitter.
  illustrationSpec:
    colors: ['#C79A6B', '#9F6B40']
    texture: creamy
    topping: foam
    dusting: nutmeg
    effects: [steam]

- id: goguma-latte
  name: Goguma Latte
  aliases: [Sweet Potato Latte]
  sourceId: traditional
  tags: [Hot, Latte, Regional, Winter, Kid-friendly]
  glass: Glass mug
  servings: 2
  prepMinutes: 65
  ingredients:
    - { name: sweet potato, amount: 250, unit: g, note: The yellow-fleshed Korean or Japanese kind }
    - { name: milk, amount: 480, unit: ml, note: Cold }
    - { name: honey, amount: 1, unit: tbsp }
    - { name: salt, unit: to_taste }
    - { name: almonds, amount: 2, unit: tsp, note: 'Sliced, to garnish', isOptional: true }
  steps:
    - Prick the sweet potato and roast it at 200°C (400°F) for 45 minutes, until it slumps and leaks syrup.
    - Cool for 10 minutes, peel, and blend with most of the milk, the honey and a pinch of salt until velvety.
    - Heat in a pan for 4 minutes, stirring along the bottom, where it tends to scorch.
    - Warm and froth the remaining milk, spoon it over the filled mugs and scatter with the almonds.
  servingTip: It is filling enough for breakfast, so roast an extra potato with dinner the night before.
  info: Korean cafés bring out this coffee-free latte when the weather turns cold. The purple-skinned goguma tastes like chestnut; orange sweet potatoes are wetter, so use a little less milk with them.
  illustrationSpec:
    colors: ['#F7E2A0', '#EBC56A']
    texture: creamy
    topping: foam
    dusting: nuts
    effects: [steam]

- id: amazake
  name: Amazake
  sourceId: traditional
  tags: [Hot, Fermented, Regional, Sweet, Plant-based]
  glass: Tea bowl
  servings: 6
  prepMinutes: 540
  ingredients:
    - { name: rice koji, amount: 200, unit: g }
    - { name: rice, amount: 150, unit: g, note: 'Short-grain, rinsed' }
    - { name: water, amount: 1200, unit: ml }
    - { name: salt, unit: to_taste }
    - { name: ginger, amount: 10, unit: g, note: 'Grated, to serve', isOptional: true }
  steps:
    - Simmer the rice in half of the water, covered, for 30 minutes, until it is a soft porridge.
    - Stir in half of the remaining water and let it cool to 60°C (140°F), then crumble in the koji and mix well.
    - Transfer to a rice cooker on its keep-warm setting, with the lid open and a towel over the top.
    - Hold it between 55°C (131°F) and 60°C (140°F) for 8 hours, stirring and checking with a thermometer now and then, until very sweet.
    - Thin it in a pan with the last of the water, add a pinch of salt and bring briefly to a simmer.
    - Ladle into small bowls and top each with a dab of ginger.
  servingTip: Serve it steaming at New Year, as Japanese shrines do, or chilled in the height of summer.
  info: All of the sweetness comes from koji enzymes breaking down starch, and unlike the kind made from sake lees it has no alcohol. Too hot and it never sweetens; too cool and it sours and should be thrown out. It keeps for five days refrigerated.
  illustrationSpec:
    colors: ['#FCF8EC', '#F0E7CF']
    texture: speckled
    garnishes: [ginger]
    effects: [steam]

- id: sua-bap
  name: Sữa Bắp
  aliases: [Corn Milk]
  sourceId: traditional
  tags: [Hot, Regional, Creamy, Breakfast, Kid-friendly]
  glass: Tumbler
  servings: 4
  prepMinutes: 60
  ingredients:
    - { name: corn kernels, amount: 400, unit: g, note: 'Freshly cut, cobs saved' }
    - { name: milk, amount: 300, unit: ml, note: Cold }
    - { name: sweetened condensed milk, amount: 60, unit: ml }
    - { name: pandan leaves, amount: 2, unit: piece, note: Knotted, isOptional: true }
    - { name: water, amount: 800, unit: ml }
    - { name: salt, unit: to_taste }
  steps:
    - Break the bare cobs in half and simmer them in the water with the pandan, covered, for 15 minutes.
    - Lift out the cobs and leaves, add the corn kernels and cook for 8 minutes.
    - Pour in the cold milk and cool for 20 minutes, until safe to blend, then blend on high for 2 minutes.
    - Strain back into the pan through a fine sieve, pressing the skins dry.
    - Add the condensed milk and a pinch of salt, stir over low heat until hot but not boiling, and pour into heatproof glasses.
  servingTip: Have it warm with a bánh mì in the morning, and drink the rest cold within two days.
  info: Vietnamese street stalls sell corn milk beside the soy milk, and it tastes like the best last spoonful of a bowl of cornflakes. The cobs hold a good deal of the flavor, so frozen kernels make a milder drink.
  illustrationSpec:
    colors: ['#FEF1B0', '#F9DE74']
    texture: creamy
    effects: [steam]

- id: miso-sipping-broth
  name: Miso Sipping Broth
  sourceId: traditional
  tags: [Hot, Savory, Fermented, Plant-based]
  glass: Tea bowl
  servings: 2
  prepMinutes: 32
  ingredients:
    - { name: white miso, amount: 2, unit: tbsp }
    - { name: kombu, amount: 6, unit: g }
    - { name: scallion, amount: 8, unit: g, note: Sliced very thinly }
    - { name: water, amount: 500, unit: ml, note: Cold }
    - { name: sesame seeds, amount: 0.5, unit: tsp, note: 'Toasted, to garnish', isOptional: true }
  steps:
    - Soak the kombu in the water for 20 minutes, without washing off its white bloom.
    - Heat slowly for about 8 minutes and take out the kombu when small bubbles ring the pan, before it turns slimy.
    - Turn off the heat, lower the miso into the broth in a small sieve and stir it through.
    - Pour into bowls and sprinkle with the scallion and sesame seeds.
  servingTip: Drink it straight from the bowl at four o'clock, when you want something salty rather than sweet.
  info: This is miso soup with nothing in it that needs chopsticks. Miso loses its aroma when boiled, so reheat it gently. Red miso works too, but it is saltier and you will need less.
  illustrationSpec:
    colors: ['#E9CC8F', '#CFA257']
    texture: cloudy
    dusting: seeds
    effects: [steam]

- id: ginger-bone-broth
  name: Ginger Bone Broth
  sourceId: traditional
  tags: [Hot, Savory, Spiced, Winter]
  glass: Mug
  servings: 2
  prepMinutes: 22
  ingredients:
    - { name: chicken bone broth, amount: 600, unit: ml, note: Unsalted }
    - { name: ginger, amount: 25, unit: g, note: Sliced lengthwise }
    - { name: scallion, amount: 30, unit: g, note: Cut in lengths }
    - { name: star anise, amount: 1, unit: piece }
    - { name: soy sauce, amount: 2, unit: tsp }
    - { name: rice vinegar, amount: 0.5, unit: tsp }
    - { name: salt, unit: to_taste }
  steps:
    - Lay the ginger and scallion in a dry saucepan over medium-high heat for 3 minutes, until browned in spots.
    - Add the broth and star anise, cover and keep at a bare simmer for 15 minutes.
    - Season with the soy sauce and vinegar, then add salt a pinch at a time until the chicken flavor comes forward.
    - Strain into warmed mugs and garnish with the star anise and ginger from the pan.
  servingTip: Keep it hot in a thermos for the sidelines of a cold game.
  info: Ginger and scallion, the base of many Chinese soups, make a carton of broth taste homemade. Season it more lightly than soup, because salt builds up over a whole mug.
  illustrationSpec:
    colors: ['#E6B860', '#C58A34']
    texture: clear
    garnishes: [star-anise, ginger]
    effects: [steam]

- id: black-sesame-latte
  name: Black Sesame Latte
  sourceId: traditional
  tags: [Hot, Latte, Nutty, Creamy]
  glass: Glass mug
  servings: 1
  prepMinutes: 14
  ingredients:
    - { name: black sesame seeds, amount: 20, unit: g }
    - { name: milk, amount: 240, unit: ml }
    - { name: honey, amount: 1, unit: tbsp }
    - { name: salt, unit: to_taste }
  steps:
    - Toast the sesame seeds over medium-low heat for 3 minutes. Color is no guide, so stop when they crackle and smell nutty.
    - Save a pinch and grind the rest in a mortar or spice grinder until damp and oily, then work in the honey and a little salt.
    - Heat the milk until steaming and whisk most of it, a splash at a time, into the paste.
    - Pour into a mug, froth the remaining milk for the top and sprinkle with the saved seeds.
  servingTip: Serve it with a spoon for the sweet paste at the bottom, and a piece of mochi.
  info: Cafés in Japan and Korea serve this slate-gray drink, which tastes like a darker, smokier peanut butter. Smell the seeds before you begin, because they go rancid quickly once the bag is open.
  illustrationSpec:
    colors: ['#A7A3A1', '#55514F']
    texture: speckled
    topping: foam
    dusting: seeds
    effects: [steam]

- id: mushroom-sipping-broth
  name: Mushroom Sipping Broth
  sourceId: original
  tags: [Hot, Savory, Herbal, Fall, Plant-based]
  glass: Glass mug
  servings: 2
  prepMinutes: 85
  ingredients:
    - { name: dried shiitake mushrooms, amount: 20, unit: g }
    - { name: thyme, amount: 2, unit: piece, note: 'Sprigs, plus more to garnish' }
    - { name: soy sauce, amount: 1, unit: tbsp }
    - { name: garlic, amount: 4, unit: g, note: Smashed }
    - { name: black peppercorns, amount: 5, unit: piece }
    - { name: balsamic vinegar, amount: 0.5, unit: tsp }
    - { name: water, amount: 720, unit: ml, note: Cold }
  steps:
    - Rinse the mushrooms, snap them into pieces and soak them in the water for 1 hour.
    - Add the thyme, garlic and peppercorns, bring slowly to a simmer and cook, partly covered, for 20 minutes.
    - Strain through a paper coffee filter to catch the grit, and squeeze the mushrooms over it with a spoon.
    - Stir in the soy sauce and vinegar and serve with a fresh thyme sprig.
  servingTip: Hand it around before a fall dinner, and save the cooked mushrooms for fried rice.
  info: It is as dark and savory as beef consommé, with no meat in it. Starting in cold water draws a rounder flavor from dried shiitake than a hot soak does, and overnight in the refrigerator is better still.
  illustrationSpec:
    colors: ['#AE7137', '#6E3E1B']
    texture: clear
    garnishes: [thyme]
    effects: [steam]

- id: tomato-rasam
  name: Tomato Rasam
  sourceId: traditional
  tags: [Hot, Savory, Spicy, Regional, Plant-based]
  glass: Tea glass
  servings: 4
  prepMinutes: 25
  ingredients:
    - { name: tomato, amount: 350, unit: g, note: 'Ripe, chopped' }
    - { name: tamarind paste, amount: 1, unit: tbsp }
    - { name: black peppercorns, amount: 1, unit: tsp }
    - { name: cumin seeds, amount: 1.5, unit: tsp }
    - { name: garlic, amount: 10, unit: g }
    - { name: mustard seeds, amount: 0.5, unit: tsp }
    - { name: curry leaves, amount: 10, unit: piece }
    - { name: ground turmeric, amount: 0.25, unit: tsp }
    - { name: coconut oil, amount: 2, unit: tsp }
    - { name: cilantro, amount: 8, unit: g, note: Chopped with its stems }
    - { name: salt, amount: 0.75, unit: tsp }
    - { name: water, amount: 660, unit: ml }
  steps:
    - Pound the peppercorns, cumin and garlic to a rough paste.
    - Heat the coconut oil in a saucepan, add the mustard seeds and, when they pop, fry the curry leaves and the paste for 30 seconds.
    - Add the tomatoes, turmeric and salt and cook for 7 minutes, mashing, until they collapse.
    - Stir in the tamarind and water and heat until froth covers the surface. Turn it off just as it begins to boil.
    - Add the cilantro, cover for 5 minutes and strain into small glasses, pressing the tomato through.
  servingTip: Serve it as a first course on a wet evening, with crisp papadums.
  info: In South India rasam is ladled over rice, and the thin top of the pot is drunk from a tumbler. It should be sour and peppery enough to make your nose run. Hard boiling at the end flattens it.
  illustrationSpec:
    colors: ['#E97B34', '#C2431C']
    texture: cloudy
    dusting: pepper
    effects: [steam]
