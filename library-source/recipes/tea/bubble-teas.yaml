- id: bubble-tea
  name: Bubble Tea
  aliases: [Boba, Pearl Milk Tea]
  sourceId: traditional
  tags: [Bubble tea, Milk tea, Iced, Modern classic]
  glass: Pint
  servings: 2
  prepMinutes: 45
  ingredients:
    - { name: black tea, amount: 16, unit: g }
    - { name: tapioca pearls, amount: 90, unit: g, note: Dry weight }
    - { name: whole milk, amount: 200, unit: ml, note: Cold }
    - { name: brown sugar, amount: 50, unit: g }
    - { name: hot water, amount: 400, unit: ml, note: Plus more for the pearls }
    - { name: ice, unit: to_taste }
  steps:
    - Steep the black tea in the hot water for 8 minutes, strain it and leave it to cool.
    - Stir the tapioca pearls into a large pan of boiling water and cook until chewy right through, about 20 minutes or as the package directs.
    - Drain them, toss with the brown sugar while hot and leave for 10 minutes in the syrup that forms.
    - Spoon the pearls into glasses and pour their syrup into a shaker.
    - Add the tea, milk and ice, shake for 10 seconds, in batches if need be, and pour over the pearls.
  servingTip: You need a wide straw, and small children should have theirs without pearls, which are a choking hazard.
  info: Teahouses in Taichung and Tainan both claim to have invented it in the 1980s. Cook only the pearls you will use within a few hours, since they turn hard in the refrigerator.
  illustrationSpec:
    colors: ['#E0BC92', '#C5935E']
    texture: creamy
    ice: cubed
    inclusions: [tapioca]
    effects: [straw]

- id: brown-sugar-boba-milk
  name: Brown Sugar Boba Milk
  aliases: [Tiger Milk Tea]
  sourceId: traditional
  tags: [Bubble tea, Iced, Sweet, Creamy, Dessert]
  glass: Can glass
  servings: 2
  prepMinutes: 40
  ingredients:
    - { name: tapioca pearls, amount: 100, unit: g, note: Dry weight }
    - { name: dark brown sugar, amount: 70, unit: g }
    - { name: whole milk, amount: 480, unit: ml, note: Very cold }
    - { name: water, amount: 60, unit: ml, note: Plus more for the pearls }
    - { name: ice, unit: to_taste }
  steps:
    - Boil the tapioca pearls in plenty of water until almost tender, a little short of the time on the package, and drain.
    - Return them to the pan with the dark brown sugar and the measured water. Simmer for 6 minutes, stirring, until the syrup drags behind the spoon.
    - Cool for 5 minutes, divide among glasses and roll each glass on its side to stripe the walls.
    - Add ice and pour the milk down the center, so that the stripes survive.
  servingTip: Take the first pull before stirring, while the pearls are warm and the milk is cold.
  info: Although it is often called tiger milk tea, there is no tea in it. Taiwanese black sugar or muscovado gives the smoky depth that light brown sugar lacks. The pearls can choke young children.
  illustrationSpec:
    colors: ['#FAF2E4', '#E6C9A0', '#8A4A1C']
    texture: creamy
    ice: cubed
    drizzle: brown-sugar
    inclusions: [tapioca]
    effects: [straw]

- id: taro-milk-tea
  name: Taro Milk Tea
  aliases: [Taro Boba]
  sourceId: traditional
  tags: [Bubble tea, Milk tea, Iced, Nutty, Creamy]
  glass: Pint
  servings: 2
  prepMinutes: 55
  ingredients:
    - { name: taro, amount: 180, unit: g }
    - { name: jasmine tea, amount: 1, unit: tbsp }
    - { name: tapioca pearls, amount: 80, unit: g, note: Dry weight }
    - { name: milk, amount: 280, unit: ml, note: Cold }
    - { name: sweetened condensed milk, amount: 60, unit: ml }
    - { name: hot water, amount: 220, unit: ml, note: Plus more for boiling }
    - { name: ice, unit: to_taste }
    - { name: ube halaya, amount: 1, unit: tbsp, note: For color, isOptional: true }
  steps:
    - Wearing gloves, peel and cube the taro. Boil it for 20 minutes, until it crumbles under a fork, then drain and cool for 20 minutes.
    - In another pan, cook the tapioca pearls for the time on their package and rinse them.
    - Infuse the jasmine tea in the hot water at 80°C (175°F) for 4 minutes, then strain and cool.
    - Blend the taro, tea, milk, condensed milk and ube halaya for 1 minute, until velvety.
    - Put the pearls and some ice in each glass and pour the taro milk over them.
  servingTip: It is filling enough to be the afternoon snack. Leave out the pearls for small children, who can choke on them.
  info: Real taro tastes of vanilla and chestnut and is only faintly lilac; the bright purple in shops comes from powder. Cook it completely, because raw taro irritates the skin, mouth and throat.
  illustrationSpec:
    colors: ['#DCCBE8', '#B9A0D2']
    texture: creamy
    ice: cubed
    inclusions: [tapioca]
    effects: [straw]

- id: jasmine-milk-tea
  name: Jasmine Milk Tea
  aliases: [Green Milk Tea]
  sourceId: traditional
  tags: [Bubble tea, Milk tea, Iced, Floral]
  glass: Can glass
  servings: 1
  prepMinutes: 30
  ingredients:
    - { name: jasmine tea, amount: 7, unit: g }
    - { name: milk, amount: 80, unit: ml, note: Cold }
    - { name: tapioca pearls, amount: 40, unit: g, note: Quick-cooking }
    - { name: honey, amount: 4, unit: tsp, note: Mild }
    - { name: hot water, amount: 200, unit: ml, note: Plus more for the pearls }
    - { name: ice, unit: to_taste }
  steps:
    - Brew the jasmine tea in the hot water at 75°C (165°F) for 6 minutes. Strain, stir in most of the honey and cool for 20 minutes.
    - Boil the tapioca pearls for 5 minutes, drain, and coat them in the remaining honey in your glass.
    - Shake the tea and milk with ice until the shaker frosts.
    - Pour it over the pearls, ice and all.
  servingTip: It is light enough to drink with Taiwanese popcorn chicken.
  info: Too much milk or a dark sugar smothers the flowers, so this is leaner and paler than other milk teas. As with any boba, the pearls are not safe for very young children.
  illustrationSpec:
    colors: ['#F3EBCD', '#E0D5A2']
    texture: creamy
    ice: cubed
    inclusions: [tapioca]
    effects: [straw]

- id: roasted-oolong-milk-tea
  name: Roasted Oolong Milk Tea
  sourceId: traditional
  tags: [Bubble tea, Milk tea, Iced, Nutty]
  glass: Pint
  servings: 1
  prepMinutes: 25
  ingredients:
    - { name: roasted oolong tea, amount: 9, unit: g }
    - { name: whole milk, amount: 100, unit: ml, note: Cold }
    - { name: grass jelly, amount: 80, unit: g, note: Chilled }
    - { name: brown sugar, amount: 4, unit: tsp }
    - { name: hot water, amount: 200, unit: ml, note: Boiling }
    - { name: ice, unit: to_taste }
  steps:
    - Cover the oolong with the hot water and steep for 8 minutes, long enough for the rolled leaves to open fully.
    - Strain onto the brown sugar, stir and set aside for 15 minutes.
    - Cut the grass jelly into cubes a little narrower than your straw and slide them into a glass.
    - Add ice, the tea and the milk, and stir gently so as not to break the jelly.
  servingTip: Suggest it to anyone who finds bubble tea too much like candy, perhaps with a pineapple cake.
  info: Roasted oolong keeps a toasty, slightly charred edge even under milk. Grass jelly, made from a relative of mint, is slippery and faintly bitter, and it needs no cooking.
  illustrationSpec:
    colors: ['#D8BB96', '#B08A5E', '#4A3626']
    texture: creamy
    ice: cubed
    inclusions: [jelly]
    effects: [straw]

- id: okinawa-milk-tea
  name: Okinawa Milk Tea
  sourceId: traditional
  tags: [Bubble tea, Milk tea, Iced, Sweet]
  glass: Jar
  servings: 1
  prepMinutes: 28
  ingredients:
    - { name: Assam tea, amount: 7, unit: g }
    - { name: dark brown sugar, amount: 25, unit: g, note: Okinawan kokuto if possible }
    - { name: whole milk, amount: 120, unit: ml, note: Cold }
    - { name: tapioca pearls, amount: 40, unit: g, note: Quick-cooking }
    - { name: water, amount: 210, unit: ml, note: Plus more for the pearls }
    - { name: ice, unit: to_taste }
  steps:
    - Let the dark brown sugar bubble with a spoonful of the water for 2 minutes, until it smells toasted.
    - Carefully add the rest of the water, which will sputter, and bring to a boil. Add the Assam and steep off the heat for 5 minutes.
    - Strain and cool for 15 minutes. Meanwhile, boil the tapioca pearls until they float and soften, then drain.
    - Build the pearls, ice, sweet tea and milk in a jar, in that order.
  servingTip: In winter, warm the milk and skip the ice, and the pearls will stay soft to the end.
  info: The name refers to kokuto, Okinawa's unrefined cane sugar, which tastes of licorice and minerals. Cooking it into the tea gives toffee in every sip. Keep the pearls away from toddlers, who can choke on them.
  illustrationSpec:
    colors: ['#DDB688', '#A8692F']
    texture: creamy
    ice: cubed
    inclusions: [tapioca]
    effects: [straw]

- id: honeydew-milk-tea
  name: Honeydew Milk Tea
  sourceId: traditional
  tags: [Bubble tea, Milk tea, Iced, Fruity, Summer]
  glass: Pint
  servings: 1
  prepMinutes: 28
  ingredients:
    - { name: honeydew, amount: 160, unit: g, note: 'Very ripe, cubed and chilled' }
    - { name: green tea, amount: 2, unit: tsp }
    - { name: tapioca pearls, amount: 40, unit: g, note: Quick-cooking }
    - { name: half-and-half, amount: 45, unit: ml }
    - { name: simple syrup, amount: 20, unit: ml }
    - { name: hot water, amount: 100, unit: ml, note: Plus more for the pearls }
    - { name: ice, unit: to_taste }
    - { name: honeydew, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Steep the green tea in the hot water at 80°C (175°F) for 3 minutes, then strain and refrigerate for 20 minutes.
    - Simmer the tapioca pearls for 5 minutes, scoop them into a glass and cover with the simple syrup.
    - Purée the honeydew with the cooled tea for 30 seconds, then pulse in the half-and-half.
    - Put ice on top of the pearls, pour in the melon milk and stir. Notch the honeydew slice onto the rim.
  servingTip: Drink it promptly, since fresh melon turns dairy bitter if the two stand together.
  info: Melon is mostly water, so half-and-half gives the creaminess that milk would lose. A ripe honeydew has a waxy, butter-colored rind. Serve it to young children without the pearls, which they can inhale through the straw.
  illustrationSpec:
    colors: ['#E2F1C8', '#BBDD98']
    texture: creamy
    ice: cubed
    garnishes: [honeydew]
    inclusions: [tapioca]
    effects: [straw]

- id: winter-melon-tea
  name: Winter Melon Tea
  aliases: [Dong Gua Cha]
  sourceId: traditional
  tags: [Bubble tea, Iced, Sweet, Regional, Make ahead]
  glass: Collins
  servings: 4
  prepMinutes: 140
  ingredients:
    - { name: winter melon sugar, amount: 110, unit: g }
    - { name: water, amount: 1000, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lime wedge, amount: 4, unit: piece, note: To serve, isOptional: true }
  steps:
    - Chop the winter melon sugar into chunks and put it in a pan with half the water.
    - Simmer for 10 minutes, stirring now and then, until the last piece has melted.
    - Strain out any shreds of gourd, add the remaining water and chill for 2 hours.
    - Pour over ice and give each glass a lime wedge to squeeze.
  servingTip: Mix it half and half with cold oolong for something less sweet, or add milk as shops in the Philippines do.
  info: This old Taiwanese cooler is a bubble tea shop standard, yet it has no tea and does not taste of melon. The mild gourd is cooked down with sugar until the flavor is all caramel and cookie.
  illustrationSpec:
    colors: ['#D89A44', '#A05C1E']
    texture: clear
    ice: cubed
    garnishes: [lime-wedge]
    effects: [straw]

- id: cheese-foam-tea
  name: Cheese Foam Tea
  aliases: [Cheese Tea, Milk Cap Tea]
  sourceId: traditional
  tags: [Bubble tea, Iced, Creamy, Modern classic]
  glass: Can glass
  servings: 2
  prepMinutes: 50
  ingredients:
    - { name: oolong tea, amount: 10, unit: g }
    - { name: cream cheese, amount: 35, unit: g, note: Softened }
    - { name: heavy cream, amount: 90, unit: ml, note: Cold }
    - { name: milk, amount: 30, unit: ml }
    - { name: sugar, amount: 3, unit: tbsp }
    - { name: salt, amount: 0.125, unit: tsp }
    - { name: hot water, amount: 480, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: matcha, unit: to_taste, note: For dusting, isOptional: true }
  steps:
    - Steep the oolong in the hot water at 90°C (195°F) for 5 minutes. Strain, sweeten with half the sugar and chill for 40 minutes.
    - Beat the cream cheese with the salt and the other half of the sugar, then work in the milk until there are no lumps.
    - Add the cream and whisk for about 1 minute, until it falls in a slow ribbon.
    - Pour the tea over ice, cap it with two fingers of foam and dust with matcha.
  servingTip: No straw for this one; tilt the glass well back so that tea and foam arrive together, and accept the mustache.
  info: It began at Taiwanese drink stands and drew hours-long lines in China. The topping tastes like salted, melted cheesecake, and the tea beneath should be brisk and barely sweet to offset it.
  illustrationSpec:
    colors: ['#EBBE5C', '#D0902C']
    texture: clear
    ice: cubed
    topping: cream
    toppingColor: '#FDF5DE'
    dusting: matcha

- id: passion-fruit-green-tea
  name: Passion Fruit Green Tea
  aliases: [Passion Fruit Boba]
  sourceId: traditional
  tags: [Bubble tea, Iced, Tropical, Refreshing, Plant-based]
  glass: Pint
  servings: 1
  prepMinutes: 22
  ingredients:
    - { name: passion fruit, amount: 55, unit: g, note: Pulp with seeds }
    - { name: green tea, amount: 1, unit: tbsp }
    - { name: tapioca pearls, amount: 30, unit: g, note: Quick-cooking }
    - { name: coconut jelly, amount: 40, unit: g, note: Drained }
    - { name: simple syrup, amount: 37.5, unit: ml }
    - { name: hot water, amount: 200, unit: ml, note: Plus more for the pearls }
    - { name: ice, unit: to_taste }
  steps:
    - Give the green tea 3 minutes in the hot water at 80°C (175°F), then strain it into an open shaker and cool for 15 minutes.
    - Cook the tapioca pearls at a steady boil for 5 minutes, rinse them and put them in a glass with the coconut jelly.
    - Add the passion fruit, simple syrup and plenty of ice to the tea and shake for 15 seconds, to free the juice from the seeds.
    - Pour it all into the glass without straining.
  servingTip: Its sharpness is just right after fried night-market food.
  info: Pearls and jelly both have the bouncy chew that is called QQ in Taiwan, and the seeds add a crunch. With so much coming up the straw, it is a choking risk for small children.
  illustrationSpec:
    colors: ['#FAD04E', '#F0A020']
    texture: cloudy
    ice: cubed
    inclusions: [tapioca, coconut-jelly, seeds]
    effects: [straw]

- id: mango-green-tea
  name: Mango Green Tea
  aliases: [Mango Boba]
  sourceId: traditional
  tags: [Bubble tea, Iced, Tropical, Fruity]
  glass: Pint
  servings: 1
  prepMinutes: 28
  ingredients:
    - { name: mango, amount: 110, unit: g, note: 'Ripe flesh, fresh or thawed' }
    - { name: green tea, amount: 1, unit: tbsp }
    - { name: popping boba, amount: 50, unit: g }
    - { name: simple syrup, amount: 15, unit: ml }
    - { name: lime juice, amount: 7.5, unit: ml }
    - { name: hot water, amount: 190, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: mango, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Make the green tea with the hot water at 80°C (175°F), strain it after 3 minutes and refrigerate for 20 minutes.
    - Blend the mango with the simple syrup, lime juice and a splash of the tea, and sieve it if it is stringy.
    - Shake the purée with the remaining tea and ice until frothy.
    - Spoon the popping boba into a glass, pour the tea and ice on top and add the mango slice.
  servingTip: Add the boba at the last moment, as they leak their juice when left to soak.
  info: Popping boba are thin-skinned beads of syrup that come ready to use, so there is no pan to watch. Small yellow Ataulfo mangoes make the smoothest purée. Like pearls, the beads are not for toddlers.
  illustrationSpec:
    colors: ['#FDCB4C', '#FBB92E']
    texture: cloudy
    ice: cubed
    garnishes: [mango]
    inclusions: [popping-boba]
    effects: [straw]

- id: thai-iced-tea
  name: Thai Iced Tea
  aliases: [Cha Yen, Thai Milk Tea]
  sourceId: traditional
  tags: [Milk tea, Iced, Sweet, Regional, Bubble tea]
  glass: Collins
  servings: 2
  prepMinutes: 22
  ingredients:
    - { name: Thai tea mix, amount: 24, unit: g }
    - { name: sweetened condensed milk, amount: 50, unit: ml }
    - { name: evaporated milk, amount: 70, unit: ml }
    - { name: sugar, amount: 1, unit: tbsp }
    - { name: hot water, amount: 420, unit: ml, note: Boiling }
    - { name: crushed ice, unit: to_taste }
  steps:
    - Stir the Thai tea mix into the hot water and steep for 5 minutes, until it is a deep rust red.
    - Filter through cloth or paper, since the dust passes through a sieve.
    - Mix in the condensed milk and sugar, which turn it orange, and cool for 10 minutes.
    - Pour into glasses filled to the brim with crushed ice and run the evaporated milk over the top.
  servingTip: Keep it within reach of a fiery papaya salad, and take a sip for every bite.
  info: The color and the vanilla scent are both added to the leaves, so plain black tea will not give you the same drink. It should taste too strong and sweet before it meets the ice. The dye stains cloth and countertops.
  illustrationSpec:
    colors: ['#FBE6C8', '#F09A44', '#E0701E']
    texture: creamy
    ice: crushed
    effects: [straw]

- id: strawberry-milk-tea
  name: Strawberry Milk Tea
  aliases: [Strawberry Boba]
  sourceId: traditional
  tags: [Bubble tea, Milk tea, Iced, Berry]
  glass: Jar
  servings: 2
  prepMinutes: 35
  ingredients:
    - { name: strawberries, amount: 220, unit: g, note: 'Chopped, plus more to garnish' }
    - { name: jasmine tea, amount: 4, unit: tsp }
    - { name: whole milk, amount: 260, unit: ml, note: Cold }
    - { name: tapioca pearls, amount: 80, unit: g, note: Quick-cooking }
    - { name: sugar, amount: 45, unit: g }
    - { name: hot water, amount: 220, unit: ml, note: Plus more for the pearls }
    - { name: ice, unit: to_taste }
  steps:
    - Cook the strawberries with the sugar for 6 minutes, crushing them, until loosely jammy.
    - Steep the jasmine tea in the hot water at 80°C (175°F) for 4 minutes and strain. Chill the tea and the berries for 20 minutes.
    - Toward the end, boil the tapioca pearls as their package says, then drain and fold them into the berries.
    - Divide among jars, smearing some fruit up the sides, and add ice.
    - Mix the milk with the tea, pour it in and garnish with a strawberry.
  servingTip: Stir until it turns pink, and leave the pearls out of a small child's glass, since they can cause choking.
  info: A few minutes on the stove concentrates the berries so that they still taste of something under the milk. They must be cold before the two meet, or the milk may curdle.
  illustrationSpec:
    colors: ['#FBE2E2', '#F4A9B4', '#DE4A5E']
    texture: creamy
    ice: cubed
    garnishes: [strawberry]
    inclusions: [tapioca]
    effects: [straw]

- id: pudding-milk-tea
  name: Pudding Milk Tea
  sourceId: traditional
  tags: [Bubble tea, Milk tea, Iced, Dessert]
  glass: Pint
  servings: 1
  prepMinutes: 22
  ingredients:
    - { name: black tea, amount: 7, unit: g }
    - { name: custard pudding, amount: 100, unit: g, note: 'Chilled, with its caramel' }
    - { name: evaporated milk, amount: 60, unit: ml }
    - { name: sugar, amount: 2, unit: tsp }
    - { name: hot water, amount: 210, unit: ml, note: Boiling }
    - { name: ice, unit: to_taste }
  steps:
    - Brew the black tea in the hot water for 6 minutes and strain it.
    - Stir in the sugar and evaporated milk, then add a few ice cubes and keep stirring until cold. Warm tea would melt the pudding.
    - Loosen the custard pudding and let it slide whole into a large glass, caramel and all.
    - Pour the tea down the side and float a little more ice on top.
  servingTip: Stab the pudding a few times with a wide straw, so that it comes up in silky pieces.
  info: In Taiwan this is often made with the wobbly flan sold in every convenience store. Its caramel seeps into the tea, which is why so little sugar is added.
  illustrationSpec:
    colors: ['#D2A36E', '#D2A36E', '#F5D36A']
    isLayered: true
    texture: creamy
    ice: cubed
    effects: [straw]

- id: yakult-green-tea
  name: Yakult Green Tea
  sourceId: traditional
  tags: [Bubble tea, Iced, Refreshing, Fermented]
  glass: Can glass
  servings: 1
  prepMinutes: 20
  ingredients:
    - { name: cultured milk drink, amount: 130, unit: ml, note: Such as Yakult }
    - { name: green tea, amount: 1, unit: tbsp, note: Plain or jasmine }
    - { name: lemon juice, amount: 7.5, unit: ml }
    - { name: hot water, amount: 180, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Steep the green tea for 4 minutes in the hot water at 75°C (165°F), then strain and cool for 12 minutes.
    - Shake it with the lemon juice and lots of ice until thoroughly cold, and pour it all into a glass.
    - Only now stir in the cultured milk drink, which separates in warm tea.
    - Hang the lemon slice on the rim.
  servingTip: It is a welcome thing to have at hand during a spicy hot pot.
  info: Tangy and a little like sherbet, this Taiwanese tea shop standard usually comes without pearls. The little bottles carry plenty of sugar, so it needs no syrup.
  illustrationSpec:
    colors: ['#F8EBC8', '#EBD596']
    texture: cloudy
    ice: cubed
    garnishes: [lemon-wheel]
    effects: [straw]
